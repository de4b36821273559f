import { conflict } from "../utils/errors.js";

export const hasLeft = (employee) => employee.status === "terminated";

// `deed` completes "cannot be…".
export function requireEmployed(employee, deed) {
	if (!hasLeft(employee)) return;
	throw conflict(
		"terminated",
		`${employee.fullName} no longer works here and cannot be ${deed}. Rehire them first.`,
	);
}
