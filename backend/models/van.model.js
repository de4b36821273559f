import { json, text } from "./columns.js";

export const vanAssignments = {
	noun: "van assignment",
	attributes: { date: text(), employeeId: text(), vehicleId: text() },
};

// The log of assignments. heldFrom to heldUntil is when the driver had the keys; the two are equal
// for an assignment that was taken back before its shift.
export const vanHoldings = {
	noun: "van holding",
	attributes: {
		date: text(),
		employeeId: text(),
		vehicleId: text(),
		heldFrom: text(),
		heldUntil: text(),
		assignedAt: text(),
		// This and releasedBy are employees' ids.
		assignedBy: text(),
		releasedAt: text(),
		releasedBy: text(),
		// changed, declined, unscheduled, grounded or retired.
		releaseReason: text(),
	},
};

export const usualVans = {
	noun: "usual van",
	attributes: { employeeId: text(), habit: json([]) },
};
