import { Op } from "sequelize";
import { addDays, dateIn, dayName, daysBetween } from "../../rules/dates.js";
import { hasStarted } from "../../rules/rollCall.js";
import { mustAnswerAgain, planWeekCopy, UNANSWERED } from "../../rules/schedule.js";
import { invalid } from "../utils/errors.js";
import { ensureThread, tellEmployee } from "./chatService.js";
import { addDayRow, dayRow } from "./dayRows.js";
import { hasLeft, requireEmployed } from "./employment.js";
import { applyStatus } from "./rollCallService.js";
import { moveVanWith, takeVan } from "./vanService.js";

async function addShift(station, { date, employeeId, shiftTypeId, start, end }) {
	await addDayRow(station, "rollCalls", { date, employeeId });
	return addDayRow(station, "scheduleEntries", { date, employeeId, shiftTypeId, start, end });
}

async function askAgain(station, rollCall, before, shift) {
	const { now, timestamp, zone } = station;
	await applyStatus(station, rollCall, { ...UNANSWERED, shiftChangedAt: timestamp });
	const news = `Your shift on ${dayName(shift.date)} now starts at ${shift.start}, not ${before.start}.`;
	const request = hasStarted(shift, zone, now)
		? "It has already started, so please contact the station."
		: "Please answer the roll call again.";
	await tellEmployee(station, shift.employeeId, `${news} ${request}`);
}

export async function changeShift(station, before, changes) {
	const { db, now, zone } = station;
	const shift = await db.scheduleEntries.update(before, changes);
	await moveVanWith(station, shift);
	const rollCall = await dayRow(station, "rollCalls", shift);
	if (mustAnswerAgain({ before, shift, status: rollCall.status, zone, now })) {
		await askAgain(station, rollCall, before, shift);
	}
	return shift;
}

// `shift` is { date, employeeId, shiftTypeId, start, end }.
export async function placeShift(station, { date, employeeId, shiftTypeId, start, end }) {
	requireEmployed(await station.db.employees.require(employeeId), "scheduled");
	const before = await dayRow(station, "scheduleEntries", { date, employeeId });
	if (before) return changeShift(station, before, { shiftTypeId, start, end });
	await ensureThread(station, { kind: "rollCall", date });
	return addShift(station, { date, employeeId, shiftTypeId, start, end });
}

export async function scheduleShift(station, { date, employeeId, shiftTypeId }) {
	const { start, end } = await station.db.shiftTypes.require(shiftTypeId);
	return placeShift(station, { date, employeeId, shiftTypeId, start, end });
}

export async function clearShift(station, row) {
	const { db } = station;
	await db.employees.require(row.employeeId);
	const shift = await dayRow(station, "scheduleEntries", row);
	if (!shift) return null;
	await takeVan(station, row, "unscheduled");
	await db.rollCalls.remove(await dayRow(station, "rollCalls", row));
	return db.scheduleEntries.remove(shift);
}

export async function shiftsNotStarted({ db, now, today, zone }, where) {
	const shifts = await db.scheduleEntries.find({ ...where, date: { [Op.gte]: today } });
	return shifts.filter((shift) => !hasStarted(shift, zone, now));
}

// Follows a change of the station's zone. Shifts keep their clock times, so one that had started
// may lie ahead again, and then someone who has left loses it.
export async function rezoneShifts(station, formerZone) {
	const { db, now, zone } = station;
	const ahead = await shiftsNotStarted(station);
	const former = { ...station, zone: formerZone, today: dateIn(formerZone, now) };
	const overtaken = (await shiftsNotStarted(former)).filter((shift) =>
		hasStarted(shift, zone, now),
	);
	for (const shift of [...ahead, ...overtaken]) await moveVanWith(station, shift);
	for (const shift of ahead.filter((each) => hasStarted(each, formerZone, now))) {
		const rollCall = await dayRow(station, "rollCalls", shift);
		if (hasLeft(await db.employees.get(shift.employeeId))) await clearShift(station, shift);
		else if (rollCall.status === "noResponse" && !rollCall.overrideBy) {
			await db.rollCalls.update(rollCall, { status: "pending" });
		}
	}
}

export async function copyWeek(station, { from, to }) {
	const { db } = station;
	if (from === to || daysBetween(from, to) % 7 !== 0) {
		throw invalid("to", "Give the first day of another week, on the same weekday as from");
	}
	const week = (first) =>
		db.scheduleEntries.find({ date: { [Op.between]: [first, addDays(first, 6)] } });
	const shifts = [...(await week(from)), ...(await week(to))];
	const planned = planWeekCopy({ from, to, shifts, employees: await db.employees.find() });

	const types = new Map((await db.shiftTypes.find()).map((type) => [type.id, type]));
	for (const date of new Set(planned.map((shift) => shift.date))) {
		await ensureThread(station, { kind: "rollCall", date });
	}
	for (const shift of planned) {
		const { start, end } = types.get(shift.shiftTypeId);
		await addShift(station, { start, end, ...shift });
	}
	return { copied: planned.length };
}
