// Which van goes to whom. A "day" is { crew, vehicles, habits }:
//   crew      the scheduled people: { employeeId, status, hasLeft, needsVan, vehicleId or null }
//   vehicles  the fleet's records
//   habits    by employee id, the vans of their last 28 days, most driven first: { vehicleId, days }
import { compareText, sortNaturally } from "./naturalOrder.js";

export const VEHICLE_STATUSES = ["active", "maintenance", "grounded", "retired"];
export const HABIT_DAYS = 28;

export const isOffTheRoad = (vehicle) =>
	vehicle.status === "grounded" || vehicle.status === "retired";

// Someone who was terminated keeps a shift that had started, as history, and is given nothing more.
export const isWorking = (member) => member.status !== "declined" && !member.hasLeft;

export const lacksVan = (member) => member.needsVan && !member.vehicleId && isWorking(member);

// Turns one driver's recent assignments into their habit. Ties go to the latest van.
export function habitOf(assignments) {
	const days = new Map();
	for (const { vehicleId } of [...assignments].sort((a, b) => compareText(b.date, a.date))) {
		days.set(vehicleId, (days.get(vehicleId) ?? 0) + 1);
	}
	return [...days]
		.map(([vehicleId, count]) => ({ vehicleId, days: count }))
		.sort((a, b) => b.days - a.days);
}

const habitIn = (day, employeeId) => day.habits[employeeId] ?? [];

export function usualVansOf(day, employeeId) {
	const habit = habitIn(day, employeeId);
	return habit.filter(({ days }) => days === habit[0].days).map(({ vehicleId }) => vehicleId);
}

// Ids of the active vans that no one but `employeeId` holds, in natural order.
export function freeVans(day, employeeId) {
	const taken = new Set(
		day.crew.filter((member) => member.employeeId !== employeeId).map(({ vehicleId }) => vehicleId),
	);
	const free = day.vehicles.filter(({ id, status }) => status === "active" && !taken.has(id));
	return sortNaturally(free, ({ name }) => name).map(({ id }) => id);
}

// For each van that is a working driver's usual, whether that driver is still waiting for one.
function claimsOn(day) {
	const claims = new Map();
	for (const member of day.crew.filter(isWorking)) {
		for (const vehicleId of usualVansOf(day, member.employeeId)) {
			claims.set(vehicleId, claims.get(vehicleId) || lacksVan(member));
		}
	}
	return claims;
}

function rank(day, employeeId, vehicleIds, claims) {
	const usual = usualVansOf(day, employeeId);
	const driven = habitIn(day, employeeId).map(({ vehicleId }) => vehicleId);
	const tierOf = (id) => (usual.includes(id) ? 0 : !claims.has(id) ? 1 : claims.get(id) ? 3 : 2);
	const familiarityOf = (id) => (driven.includes(id) ? driven.indexOf(id) : driven.length);
	return vehicleIds
		.map((id) => ({ id, tier: tierOf(id), familiarity: familiarityOf(id) }))
		.sort((a, b) => a.tier - b.tier || a.familiarity - b.familiarity)
		.map(({ id }) => id);
}

// The vans that taps offer this driver, best first.
export const rankedVans = (day, employeeId) =>
	rank(day, employeeId, freeVans(day, employeeId), claimsOn(day));

// What the next tap gives: the best van, then each other free one, then null.
export function nextVan(day, employeeId) {
	const member = day.crew.find((each) => each.employeeId === employeeId);
	if (!member || !isWorking(member)) return null;
	const ranked = rankedVans(day, employeeId);
	return ranked[ranked.indexOf(member.vehicleId) + 1] ?? null;
}

// A driver may have several equally usual vans, so an earlier driver moves over where that
// lets one more have theirs (augmenting paths of a bipartite matching).
function seatInUsual(day, employeeId, free, seats, tried = new Set()) {
	for (const vehicleId of usualVansOf(day, employeeId)) {
		if (!free.has(vehicleId) || tried.has(vehicleId)) continue;
		tried.add(vehicleId);
		if (!seats.has(vehicleId) || seatInUsual(day, seats.get(vehicleId), free, seats, tried)) {
			seats.set(vehicleId, employeeId);
			return true;
		}
	}
	return false;
}

// Gives { assigned: [{ employeeId, vehicleId }], unfilled: [{ employeeId, reason }] }.
export function planFill(day) {
	const free = new Set(freeVans(day));
	const waiting = day.crew.filter(lacksVan).sort((a, b) => compareText(a.employeeId, b.employeeId));
	const seats = new Map();
	const inAnyVan = [];
	const unfilled = [];
	const hasRoom = () => seats.size + inAnyVan.length < free.size;

	for (const confirmed of [true, false]) {
		const unseated = [];
		for (const { employeeId, status } of waiting) {
			if ((status === "confirmed") !== confirmed) continue;
			if (!hasRoom() || !seatInUsual(day, employeeId, free, seats)) unseated.push(employeeId);
		}
		for (const employeeId of unseated) {
			if (hasRoom()) inAnyVan.push(employeeId);
			else unfilled.push({ employeeId, reason: "No active van is free." });
		}
	}

	for (const vehicleId of seats.keys()) free.delete(vehicleId);
	const claims = claimsOn(day);
	const unclaimedFirst = [...free].sort((a, b) => claims.has(a) - claims.has(b));
	const spare = new Set(unclaimedFirst.slice(0, inAnyVan.length));
	for (const employeeId of inAnyVan) {
		const familiar = habitIn(day, employeeId).find(({ vehicleId }) => spare.has(vehicleId));
		const vehicleId = familiar?.vehicleId ?? spare.values().next().value;
		spare.delete(vehicleId);
		seats.set(vehicleId, employeeId);
	}
	const assigned = [...seats].map(([vehicleId, employeeId]) => ({ employeeId, vehicleId }));
	return { assigned, unfilled };
}

// Builds a day from records. `shifts`, `rollCalls` and `assignments` are that date's alone.
export function buildDay(records) {
	const { employees, vehicles, shiftTypes, usualVans, shifts, rollCalls, assignments } = records;
	const by = (rows, key) => new Map(rows.map((row) => [row[key], row]));
	const people = by(employees, "id");
	const types = by(shiftTypes, "id");
	const answers = by(rollCalls, "employeeId");
	const vans = by(assignments, "employeeId");
	return {
		vehicles,
		habits: Object.fromEntries(usualVans.map(({ employeeId, habit }) => [employeeId, habit])),
		crew: shifts.map(({ employeeId, shiftTypeId }) => ({
			employeeId,
			status: answers.get(employeeId)?.status ?? "pending",
			hasLeft: people.get(employeeId)?.status === "terminated",
			needsVan: types.get(shiftTypeId)?.needsVan ?? false,
			vehicleId: vans.get(employeeId)?.vehicleId ?? null,
		})),
	};
}
