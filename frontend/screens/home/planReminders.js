import { dayName, HOUR } from "../../../rules/dates.js";
import { shiftStartsAt, windowOpensAt } from "../../../rules/rollCall.js";

const LAST_CALL = HOUR;
// iOS keeps at most 64 for an app.
const MOST_REMINDERS = 60;

function remindersFor(shift, zone) {
	const { date, start, end } = shift;
	return [
		{
			id: `${date}.opens`,
			at: windowOpensAt(date, zone),
			title: "Roll call is open",
			body: `Can you work ${dayName(date)}, ${start}–${end}? Tap to answer.`,
		},
		{
			id: `${date}.closes`,
			at: shiftStartsAt(shift, zone) - LAST_CALL,
			title: `Your shift starts at ${start}`,
			body: "You have not answered the roll call yet. Tap to answer before it closes.",
		},
	];
}

// What one person's phone should remind them of, soonest first, given their own rows.
export function planReminders({ shifts, rollCalls, zone, now }) {
	const settled = new Set(
		rollCalls.filter(({ status }) => status !== "pending").map(({ date }) => date),
	);
	return shifts
		.filter(({ date }) => !settled.has(date))
		.flatMap((shift) => remindersFor(shift, zone))
		.filter(({ at }) => at > now)
		.sort((a, b) => a.at - b.at)
		.slice(0, MOST_REMINDERS);
}
