import { addDays } from "../../../rules/dates.js";
import { shiftEndsAt, windowState } from "../../../rules/rollCall.js";

// The dates that Home shows, in order: open windows first, and last night's shift while it runs.
export function homeDays({ shifts, today, zone, now }) {
	const shiftOn = (date) => shifts.find((shift) => shift.date === date);
	const isOpen = (date) =>
		Boolean(shiftOn(date)) && windowState(shiftOn(date), zone, now) === "open";
	const lastNight = shiftOn(addDays(today, -1));
	const running = lastNight && now < shiftEndsAt(lastNight, zone) ? [lastNight.date] : [];
	return [...running, today, addDays(today, 1)].sort((a, b) => isOpen(b) - isOpen(a));
}
