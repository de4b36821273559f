import { Op } from "sequelize";
import { addDays, dayName, daysBetween } from "../../rules/dates.js";
import { hasStarted, windowState } from "../../rules/rollCall.js";
import { planWeekCopy } from "../../rules/schedule.js";
import { conflict, invalid } from "../utils/errors.js";
import { ensureThread, tellEmployee } from "./chatService.js";
import { addDayRow, dayRow } from "./dayRows.js";
import { moveHolding } from "./holdingService.js";
import { applyStatus } from "./rollCallService.js";
import { takeVan } from "./vanService.js";

async function addShift(station, { date, employeeId, shiftTypeId, start, end }) {
	await addDayRow(station, "rollCalls", { date, employeeId });
	return addDayRow(station, "scheduleEntries", { date, employeeId, shiftTypeId, start, end });
}

async function askAgain(station, before, shift) {
	const { now, timestamp, zone } = station;
	const rollCall = await dayRow(station, "rollCalls", shift);
	// Someone who has not been asked yet has nothing to be told.
	const wasAsked = rollCall.status !== "pending" || windowState(before, zone, now) !== "upcoming";
	if (!wasAsked) return;
	await applyStatus(station, rollCall, {
		status: "pending",
		respondedAt: null,
		arrivedLate: false,
		overrideBy: null,
		overrideAt: null,
		shiftChangedAt: timestamp,
	});
	const change = `now starts at ${shift.start}, not ${before.start}`;
	const text = `Your shift on ${dayName(shift.date)} ${change}. Please answer the roll call again.`;
	await tellEmployee(station, shift.employeeId, text);
}

export async function changeShift(station, before, changes) {
	const shift = await station.db.scheduleEntries.update(before, changes);
	await moveHolding(station, shift);
	// Correcting the record of a shift in the past leaves its answer alone.
	const isPast = [before, shift].every((each) => hasStarted(each, station.zone, station.now));
	if (shift.start !== before.start && !isPast) await askAgain(station, before, shift);
	return shift;
}

// `shift` is { date, employeeId, shiftTypeId, start, end }.
export async function placeShift(station, { date, employeeId, shiftTypeId, start, end }) {
	const employee = await station.db.employees.require(employeeId);
	if (employee.status === "terminated") {
		throw conflict(
			"terminated",
			`${employee.fullName} no longer works here and cannot be scheduled.`,
		);
	}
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
	for (const shift of planned)
		await addShift(station, { ...types.get(shift.shiftTypeId), ...shift });
	return { copied: planned.length };
}
