import { decimal, integer, json, text } from "./columns.js";

export const incidents = {
	noun: "incident",
	attributes: {
		vehicleId: text(),
		employeeId: text(),
		occurredAt: text(),
		type: text(),
		severity: text(),
		description: text(),
		damageAreas: json([]),
		photoUrls: json([]),
		status: text("open"),
		outcome: text(),
		repairCost: decimal(),
		claimReference: text(""),
		closedAt: text(),
	},
};

// People appear as ids alone, so that deleting a person leaves the history unnamed.
export const incidentEvents = {
	noun: "timeline entry",
	attributes: {
		incidentId: text(),
		// Its place on the timeline, from 1: one write can add several entries at one time.
		step: integer(),
		// logged, edited, note, photoAdded, photoRemoved, closed or reopened.
		kind: text(),
		at: text(),
		byEmployeeId: text(),
		text: text(""),
		photoUrl: text(),
		// { field: { from, to } }
		changes: json({}),
	},
};
