// Every way of giving or taking a van ends in giveVan or takeVan, so all keep the same rules.
import { dayName } from "../../rules/dates.js";
import { hasStarted } from "../../rules/rollCall.js";
import { buildDay, isOffTheRoad, planFill } from "../../rules/vans.js";
import { conflict } from "../utils/errors.js";
import { addDayRow, dayRow } from "./dayRows.js";
import { hasLeft, requireEmployed } from "./employment.js";
import { beginHolding, endHolding, moveHolding } from "./holdingService.js";

const nameOf = async ({ db }, employeeId) => (await db.employees.require(employeeId)).fullName;

async function assignmentOfVan({ db }, date, vehicleId) {
	return (await db.vanAssignments.matching({ date, vehicleId }))[0];
}

async function giveVan(station, { date, employeeId, vehicleId }) {
	const vehicle = await station.db.vehicles.require(vehicleId);
	const employee = await station.db.employees.require(employeeId);
	const shift = await dayRow(station, "scheduleEntries", { date, employeeId });
	if (!shift || (await dayRow(station, "rollCalls", shift)).status === "declined") {
		const why = shift ? "declined the shift" : "is not scheduled";
		throw conflict("notScheduled", `${employee.fullName} ${why} on ${dayName(date)}.`);
	}
	requireEmployed(employee, "given a van");
	if (isOffTheRoad(vehicle)) {
		throw conflict(
			"vanUnavailable",
			`${vehicle.name} is ${vehicle.status} and cannot be assigned.`,
		);
	}
	const taken = await assignmentOfVan(station, date, vehicleId);
	if (taken) {
		const holder = await nameOf(station, taken.employeeId);
		throw conflict("taken", `${vehicle.name} is taken: ${holder} has it on ${dayName(date)}.`);
	}
	await beginHolding(station, shift, vehicleId);
	return addDayRow(station, "vanAssignments", { date, employeeId, vehicleId });
}

// Gives the assignment that ended, or null when the person had no van. `since` is when they
// stopped having it, if that was before now.
export async function takeVan(station, { date, employeeId }, reason = "changed", since) {
	const assignment = await dayRow(station, "vanAssignments", { date, employeeId });
	if (!assignment) return null;
	await endHolding(station, assignment, reason, since);
	return station.db.vanAssignments.remove(assignment);
}

// Follows a shift whose times, or whose station's zone, changed. Only a shift under way keeps a van
// that is off the road, so one that now lies ahead gives it up.
export async function moveVanWith(station, shift) {
	const assignment = await dayRow(station, "vanAssignments", shift);
	if (!assignment) return;
	const vehicle = await station.db.vehicles.get(assignment.vehicleId);
	if (isOffTheRoad(vehicle) && !hasStarted(shift, station.zone, station.now)) {
		await takeVan(station, shift, vehicle.status);
	} else await moveHolding(station, shift);
}

export async function assignVan(station, { date, employeeId, vehicleId }) {
	const held = await dayRow(station, "vanAssignments", { date, employeeId });
	if (held?.vehicleId === vehicleId) return held;
	await takeVan(station, { date, employeeId });
	return giveVan(station, { date, employeeId, vehicleId });
}

export async function unassignVan(station, row) {
	await station.db.employees.require(row.employeeId);
	return takeVan(station, row);
}

// For a van that comes back without anyone choosing it, so never one in maintenance, and never to
// someone who has left.
export async function assignVanIfFree(station, { date, employeeId, vehicleId }) {
	const vehicle = vehicleId && (await station.db.vehicles.get(vehicleId));
	const isFree = vehicle?.status === "active" && !(await assignmentOfVan(station, date, vehicleId));
	if (!isFree || hasLeft(await station.db.employees.get(employeeId))) return null;
	await assignVan(station, { date, employeeId, vehicleId });
	return vehicle;
}

export async function changeVans(station, { date, changes }) {
	for (const { employeeId, from } of changes) {
		const name = await nameOf(station, employeeId);
		const held = await dayRow(station, "vanAssignments", { date, employeeId });
		if ((held?.vehicleId ?? null) !== from) {
			const van = held ? (await station.db.vehicles.get(held.vehicleId)).name : "no van";
			throw conflict("stale", `${name} has ${van} now, so nothing was changed.`);
		}
	}
	// All are taken before any is given, which is what lets two drivers swap.
	const real = changes.filter(({ from, to }) => from !== to);
	for (const { employeeId } of real) await takeVan(station, { date, employeeId });
	for (const { employeeId, to } of real) {
		if (to) await giveVan(station, { date, employeeId, vehicleId: to });
	}
	return null;
}

export async function fillVans(station, { date }) {
	const { db } = station;
	const plan = planFill(
		buildDay({
			employees: await db.employees.matching({ status: "terminated" }),
			vehicles: await db.vehicles.find(),
			shiftTypes: await db.shiftTypes.find(),
			usualVans: await db.usualVans.find(),
			shifts: await db.scheduleEntries.matching({ date }),
			rollCalls: await db.rollCalls.matching({ date }),
			assignments: await db.vanAssignments.matching({ date }),
		}),
	);
	for (const assignment of plan.assigned) await giveVan(station, { date, ...assignment });
	return plan;
}
