import { addDays, daysBetween } from "./dates.js";
import { hasStarted, windowState } from "./rollCall.js";

export const DEFAULT_SHIFT_TYPES = [
	{ name: "Standard", start: "10:00", end: "20:00", needsVan: true, isReserve: false },
	{ name: "Rescue", start: "13:00", end: "21:00", needsVan: true, isReserve: false },
	{ name: "Training", start: "08:00", end: "16:00", needsVan: false, isReserve: false },
	{ name: "Helper", start: "10:00", end: "20:00", needsVan: false, isReserve: false },
	{ name: "Reserve", start: "10:00", end: "14:00", needsVan: false, isReserve: true },
];

export const UNANSWERED = {
	status: "pending",
	respondedAt: null,
	arrivedLate: false,
	overrideBy: null,
	overrideAt: null,
};

// Whether changing `before` into `shift` puts its driver, whose answer is `status`, back on the
// waiting list. Correcting a past shift does not, nor does moving one that nobody was asked about.
export function mustAnswerAgain({ before, shift, status, zone, now }) {
	if (shift.start === before.start) return false;
	if (hasStarted(before, zone, now) && hasStarted(shift, zone, now)) return false;
	return status !== "pending" || windowState(before, zone, now) !== "upcoming";
}

// The shifts that copying the week of `from` to the week of `to` adds. Filled cells stay as they
// are, and only active employees are copied.
export function planWeekCopy({ from, to, shifts, employees }) {
	const active = new Set(employees.filter(({ status }) => status === "active").map(({ id }) => id));
	const filled = new Set(shifts.map(({ date, employeeId }) => date + employeeId));
	const last = addDays(from, 6);
	const distance = daysBetween(from, to);
	return shifts
		.filter(({ date, employeeId }) => date >= from && date <= last && active.has(employeeId))
		.map(({ date, employeeId, shiftTypeId }) => ({
			date: addDays(date, distance),
			employeeId,
			shiftTypeId,
		}))
		.filter(({ date, employeeId }) => !filled.has(date + employeeId));
}
