// Schedule edits, each with what the server will do to roll call and van rows because of it.
import { addDays, dayName, toTimestamp } from "../../../rules/dates.js";
import { dayRowId } from "../../../rules/ids.js";
import { withinReach } from "../../../rules/reach.js";
import { hasStarted } from "../../../rules/rollCall.js";
import { mustAnswerAgain, planWeekCopy, UNANSWERED } from "../../../rules/schedule.js";
import {
	selectMirrored,
	selectOrganisation,
	selectRecords,
	selectTable,
	selectView,
} from "../../store/selectors.js";
import { rowCreated, rowPatched, rowPut, rowRemoved } from "../../store/writes.js";
import { weekRange } from "../../utils/dates.js";

const DAY_KINDS = ["scheduleEntries", "rollCalls", "vanAssignments"];

const idOf = (kind, { date, employeeId }) => dayRowId(kind, date, employeeId);
const pathOf = ({ date, employeeId }) => `/schedule/${date}/${employeeId}`;
const rowOf = (state, kind, cell) => selectView(state, kind).find(idOf(kind, cell));
const nameOf = (state, { employeeId }) => selectTable(state, "employees")[employeeId].fullName;

// What stands in one cell of the grid, { date, employeeId }, and what hangs on it.
export function cellContents(state, cell) {
	const [shift, rollCall, assignment] = DAY_KINDS.map((kind) => rowOf(state, kind, cell));
	return { shift, rollCall, van: selectTable(state, "vehicles")[assignment?.vehicleId] };
}

function added(state, { date, employeeId }, { id: shiftTypeId, start, end }) {
	const cell = { date, employeeId };
	const shift = { id: idOf("scheduleEntries", cell), ...cell, shiftTypeId, start, end };
	const effects = [rowCreated("scheduleEntries", shift)];
	if (withinReach(cell, selectMirrored(state, "rollCalls").reach)) {
		effects.push(rowCreated("rollCalls", { id: idOf("rollCalls", cell), ...cell, ...UNANSWERED }));
	}
	return effects;
}

function vanGivenBack(state, { date, employeeId, freedVehicleId: vehicleId }) {
	const isActive = selectTable(state, "vehicles")[vehicleId]?.status === "active";
	const holds = (row) => row.date === date && row.vehicleId === vehicleId;
	if (!isActive || selectRecords(state, "vanAssignments").some(holds)) return [];
	const id = idOf("vanAssignments", { date, employeeId });
	return [rowPut("vanAssignments", { id, date, employeeId, vehicleId })];
}

function changed(state, before, changes, now) {
	const effects = [rowPatched("scheduleEntries", before.id, changes)];
	const rollCall = rowOf(state, "rollCalls", before);
	const shift = { ...before, ...changes };
	const zone = selectOrganisation(state).timeZone;
	if (!rollCall || !mustAnswerAgain({ before, shift, status: rollCall.status, zone, now })) {
		return effects;
	}
	const reset = { ...UNANSWERED, reason: null, freedVehicleId: null, coveredBy: null };
	return [
		...effects,
		rowPatched("rollCalls", rollCall.id, { ...reset, shiftChangedAt: toTimestamp(now) }),
		...vanGivenBack(state, rollCall),
	];
}

export function scheduling(state, cell, type, now) {
	const before = rowOf(state, "scheduleEntries", cell);
	const { id: shiftTypeId, start, end } = type;
	return {
		label: `${type.name} for ${nameOf(state, cell)} on ${dayName(cell.date)}`,
		request: { method: "put", path: pathOf(cell), body: { shiftTypeId } },
		effects: before
			? changed(state, before, { shiftTypeId, start, end }, now)
			: added(state, cell, type),
	};
}

export const clearing = (state, cell) => ({
	label: `Clear the shift of ${nameOf(state, cell)} on ${dayName(cell.date)}`,
	request: { method: "delete", path: pathOf(cell) },
	effects: DAY_KINDS.map((kind) => rowRemoved(kind, idOf(kind, cell))),
});

export const shiftsToCopy = (state, to) =>
	planWeekCopy({
		from: addDays(to, -7),
		to,
		shifts: selectRecords(state, "scheduleEntries"),
		employees: selectRecords(state, "employees"),
	});

export function copyingWeek(state, to) {
	const from = addDays(to, -7);
	const types = selectTable(state, "shiftTypes");
	return {
		label: `Copy the schedule of ${weekRange(from)} to ${weekRange(to)}`,
		request: { method: "post", path: "/schedule/copy-week", body: { from, to } },
		effects: shiftsToCopy(state, to).flatMap((cell) => added(state, cell, types[cell.shiftTypeId])),
	};
}

export function editingShiftType(state, type, changes, now) {
	const { start, end } = { ...type, ...changes };
	const zone = selectOrganisation(state).timeZone;
	const isRetimed = start !== type.start || end !== type.end;
	const moved = selectRecords(state, "scheduleEntries").filter(
		(shift) => isRetimed && shift.shiftTypeId === type.id && !hasStarted(shift, zone, now),
	);
	return {
		label: `Edit the ${type.name} shift type`,
		request: { method: "patch", path: `/shift-types/${type.id}`, body: changes },
		effects: [
			rowPatched("shiftTypes", type.id, changes),
			...moved.flatMap((shift) => changed(state, shift, { start, end }, now)),
		],
	};
}
