import { z } from "zod";
import { date, flag, id, requiredText, timeOfDay } from "./fields.js";

export const shiftTypeSchema = z.object({
	name: requiredText(40, "Name the shift"),
	start: timeOfDay(),
	end: timeOfDay(),
	needsVan: flag().optional(),
	isReserve: flag().optional(),
});

export const byDate = z.object({ date: date() });

export const byDateAndEmployee = byDate.extend({ employeeId: id() });

export const dateRangeSchema = z
	.object({ from: date(), to: date(), employeeId: id() })
	.partial()
	.refine(({ from, to }) => !from || !to || from <= to, {
		path: ["to"],
		error: "End the range on or after its first day",
	});

export const shiftSchema = z.object({ shiftTypeId: id("Choose a shift type") });

export const weekCopySchema = z.object({ from: date(), to: date() });
