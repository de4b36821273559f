import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { addDays } from "../../../rules/dates.js";
import { sortNaturally } from "../../../rules/naturalOrder.js";
import { selectRecords, selectView } from "../../store/selectors.js";

export const EMPTY_WEEK = Array(7).fill(undefined);

export const datesOfWeek = (weekStart) => EMPTY_WEEK.map((_, day) => addDays(weekStart, day));

// One pass over the week serves every row: seven shifts by employee, and a count for each day.
export const selectWeek = createSelector(
	[(state) => selectView(state, "scheduleEntries"), (_, weekStart) => weekStart],
	(schedule, weekStart) => {
		const byEmployee = new Map();
		const totals = datesOfWeek(weekStart).map((date, day) => {
			const shifts = schedule.where("date", date);
			for (const shift of shifts) {
				if (!byEmployee.has(shift.employeeId)) byEmployee.set(shift.employeeId, [...EMPTY_WEEK]);
				byEmployee.get(shift.employeeId)[day] = shift;
			}
			return shifts.length;
		});
		return { byEmployee, totals };
	},
	{ memoize: lruMemoize, argsMemoize: lruMemoize },
);

const selectDriversFirst = createSelector([(state) => selectRecords(state, "employees")], (all) =>
	sortNaturally(all, ({ role, fullName }) => `${role === "driver" ? "a" : "b"} ${fullName}`),
);

// Someone who has left keeps a row only in the weeks that they worked.
export function selectPeople(state, weekStart) {
	const { byEmployee } = selectWeek(state, weekStart);
	return selectDriversFirst(state).filter(
		({ id, status }) => status !== "terminated" || byEmployee.has(id),
	);
}
