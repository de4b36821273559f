import { boolean, text } from "./columns.js";

export const rollCalls = {
	noun: "roll call entry",
	attributes: {
		date: text(),
		employeeId: text(),
		status: text("pending"),
		respondedAt: text(),
		// The answer was stamped inside the window and reached the server after it.
		arrivedLate: boolean(false),
		reason: text(),
		// A user's id.
		overrideBy: text(),
		overrideAt: text(),
		shiftChangedAt: text(),
		// The van that a decline freed, to give back or to hand to the cover.
		freedVehicleId: text(),
		// An employee's id.
		coveredBy: text(),
	},
};
