import { dayRowId } from "../../rules/ids.js";

// One person's schedule entry, roll call entry or van assignment on one date, or null.
export const dayRow = ({ db }, kind, { date, employeeId }) =>
	db[kind].get(dayRowId(kind, date, employeeId));

export const addDayRow = ({ db }, kind, row) =>
	db[kind].insert({ id: dayRowId(kind, row.date, row.employeeId), ...row });
