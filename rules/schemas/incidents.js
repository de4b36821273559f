import { z } from "zod";
import {
	DAMAGE_AREAS,
	INCIDENT_STATUSES,
	INCIDENT_TYPES,
	MOST_PHOTOS,
	OUTCOMES,
	SEVERITIES,
} from "../incidents.js";
import {
	date,
	id,
	oneOf,
	optionalText,
	orBlank,
	photoUrl,
	requiredText,
	timestamp,
} from "./fields.js";

export const TOO_MANY_PHOTOS = `An incident holds at most ${MOST_PHOTOS} photos`;

const COST_ERROR = "Enter an amount from 0 to 10,000,000, such as 1250.50";

export const closingSchema = z.object({
	outcome: oneOf(OUTCOMES),
	repairCost: orBlank(
		z
			.number({ error: COST_ERROR })
			.min(0, COST_ERROR)
			.max(10_000_000, COST_ERROR)
			.multipleOf(0.01, "Use at most two decimals"),
	),
	claimReference: optionalText(80),
});

export const incidentSchema = z.object({
	vehicleId: id("Choose a van"),
	employeeId: orBlank(id("Choose a driver")),
	occurredAt: timestamp(),
	type: oneOf(INCIDENT_TYPES),
	severity: oneOf(SEVERITIES),
	description: requiredText(4000, "Describe what happened"),
	damageAreas: z
		.array(oneOf(DAMAGE_AREAS), { error: "Give a list of areas" })
		.max(DAMAGE_AREAS.length, "Name each area once")
		.overwrite((areas) => DAMAGE_AREAS.filter((area) => areas.includes(area)))
		.optional(),
	photoUrls: z
		.array(photoUrl(), { error: "Give a list of /media/ID addresses" })
		.max(MOST_PHOTOS, TOO_MANY_PHOTOS)
		.optional(),
	status: oneOf(INCIDENT_STATUSES).optional(),
	...closingSchema.shape,
	outcome: orBlank(closingSchema.shape.outcome),
});

export const incidentFiltersSchema = z
	.object({
		vehicleId: id(),
		employeeId: id(),
		status: oneOf(INCIDENT_STATUSES),
		type: oneOf(INCIDENT_TYPES),
		severity: oneOf(SEVERITIES),
		from: date(),
		to: date(),
	})
	.partial();

export const noteSchema = z.object({ text: requiredText(2000, "Write the note") });
