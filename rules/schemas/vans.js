import { z } from "zod";
import { VEHICLE_STATUSES } from "../vans.js";
import { id, oneOf, optionalText, requiredText } from "./fields.js";

const MOST_CHANGES = 5000;

export const vehicleSchema = z.object({
	name: requiredText(60, "Name the van"),
	plate: requiredText(20, "Enter the plate"),
	vin: optionalText(32).overwrite((vin) => vin?.toUpperCase()),
	type: optionalText(80),
	status: oneOf(VEHICLE_STATUSES).optional(),
	statusReason: optionalText(300),
});

export const assignmentSchema = z.object({ vehicleId: id("Choose a van") });

export const vanChangesSchema = z.object({
	changes: z
		.array(z.object({ employeeId: id(), from: id().nullable(), to: id().nullable() }), {
			error: "Give a list of changes",
		})
		.max(MOST_CHANGES, "Send at most 5,000 changes")
		.refine(
			(changes) => new Set(changes.map(({ employeeId }) => employeeId)).size === changes.length,
			"Name each driver once",
		),
});
