import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { sortNaturally } from "./naturalOrder.js";
import { freeVans, habitOf, lacksVan, nextVan, planFill, usualVansOf } from "./vans.js";

const check = (test) => fc.assert(fc.property(days, test), { seed: 28, numRuns: 500 });

const van = (number, status = "active") => ({ id: `v${number}`, name: `V${number}`, status });

const members = fc.record({
	status: fc.constantFrom("confirmed", "confirmed", "pending", "declined", "noResponse"),
	needsVan: fc.constantFrom(true, true, true, false),
	hasLeft: fc.constantFrom(false, false, false, false, true),
	holdsVan: fc.constantFrom(false, false, false, true),
	driven: fc.array(fc.nat(6), { maxLength: 4 }),
});
const statuses = fc.constantFrom(
	"active",
	"active",
	"active",
	"active",
	"maintenance",
	"grounded",
	"retired",
);
const days = fc
	.tuple(
		fc.array(members, { minLength: 1, maxLength: 7 }),
		fc.array(statuses, { maxLength: 7, size: "max" }),
	)
	.map(([crew, fleet]) => ({
		vehicles: fleet.map((status, number) => van(number, status)),
		crew: crew.map(({ status, hasLeft, needsVan, holdsVan }, number) => ({
			employeeId: `e${number}`,
			status,
			hasLeft,
			needsVan,
			vehicleId: holdsVan && status !== "declined" && fleet[number] ? `v${number}` : null,
		})),
		habits: Object.fromEntries(
			crew.map(({ driven }, number) => [
				`e${number}`,
				habitOf(
					driven.map((each, day) => ({ vehicleId: `v${each}`, date: `2027-01-0${day + 1}` })),
				),
			]),
		),
	}));

// The most drivers in their usual van over every choice that serves confirmed drivers first.
function bestPossible(day) {
	const free = freeVans(day);
	const waiting = day.crew.filter(lacksVan);
	const confirmed = waiting.filter(({ status }) => status === "confirmed").length;
	function search([member, ...rest], vans, roomForOthers) {
		if (!member) return 0;
		const room = roomForOthers - (member.status === "confirmed" ? 0 : 1);
		const options =
			room < 0 ? [] : usualVansOf(day, member.employeeId).filter((id) => vans.includes(id));
		return Math.max(
			search(rest, vans, roomForOthers),
			...options.map(
				(id) =>
					1 +
					search(
						rest,
						vans.filter((other) => other !== id),
						room,
					),
			),
		);
	}
	return search(waiting, free, Math.max(0, free.length - confirmed));
}

describe("Fill", () => {
	it("gives each driver who lacks one a free active van of their own, until either runs out", () =>
		check((day) => {
			const { assigned, unfilled } = planFill(day);
			const waiting = day.crew.filter(lacksVan).map(({ employeeId }) => employeeId);
			const held = day.crew.map(({ vehicleId }) => vehicleId);
			const free = day.vehicles.filter(
				({ id, status }) => status === "active" && !held.includes(id),
			);
			const given = new Set(assigned.map(({ vehicleId }) => vehicleId));
			assert.deepEqual(
				[...assigned, ...unfilled].map(({ employeeId }) => employeeId).sort(),
				waiting,
			);
			assert.equal(given.size, assigned.length);
			assert.equal(
				free.filter(({ id }) => given.has(id)).length,
				Math.min(waiting.length, free.length),
			);
		}));

	it("plans as if someone who has left had declined", () =>
		check((day) => {
			const crew = day.crew.map(({ hasLeft, ...member }) =>
				hasLeft ? { ...member, status: "declined" } : member,
			);
			assert.deepEqual(planFill(day), planFill({ ...day, crew }));
		}));

	it("serves confirmed drivers first when vans run short", () =>
		check((day) => {
			const { assigned, unfilled } = planFill(day);
			const isConfirmed = ({ employeeId }) =>
				day.crew.find((member) => member.employeeId === employeeId).status === "confirmed";
			assert.ok(!unfilled.some(isConfirmed) || assigned.every(isConfirmed));
		}));

	it("puts as many as possible in their usual van", () =>
		check((day) => {
			const inUsual = planFill(day).assigned.filter(({ employeeId, vehicleId }) =>
				usualVansOf(day, employeeId).includes(vehicleId),
			);
			assert.equal(inUsual.length, bestPossible(day));
		}));

	it("plans alike on the device and the server, whatever order their rows are in", () =>
		check((day) => {
			const reversed = { ...day, crew: day.crew.toReversed(), vehicles: day.vehicles.toReversed() };
			assert.deepEqual(planFill(reversed), planFill(day));
		}));
});

describe("tapping a row", () => {
	function tapUntilNone(day) {
		const offered = [];
		const holding = (vehicleId) => ({
			...day,
			crew: day.crew.with(0, { ...day.crew[0], vehicleId }),
		});
		for (
			let id = nextVan(holding(null), "e0");
			id && offered.length < 20;
			id = nextVan(holding(id), "e0")
		) {
			offered.push(id);
		}
		return offered;
	}

	it("offers each free active van once, then none, and nothing to one who declined or left", () =>
		check((day) => {
			const [{ status, hasLeft }] = day.crew;
			const expected = hasLeft || status === "declined" ? [] : freeVans(day, "e0").sort();
			assert.deepEqual(tapUntilNone(day).sort(), expected);
		}));

	it("offers the usual van, then those that are no one's usual, then the rest", () => {
		const member = (employeeId) => ({
			employeeId,
			status: "pending",
			needsVan: true,
			vehicleId: null,
		});
		const day = {
			vehicles: [van(10), van(1), van(2), van(3), van(4, "maintenance")],
			crew: [member("e0"), member("e1")],
			habits: { e0: [{ vehicleId: "v3", days: 9 }], e1: [{ vehicleId: "v1", days: 5 }] },
		};
		assert.deepEqual(tapUntilNone(day), ["v3", "v2", "v10", "v1"]);
	});
});

it("sorts V2 before V10", () => {
	const names = ["V10 - spare", "v2", "V1", "Box 3"].map((name) => ({ id: name, name }));
	assert.deepEqual(
		sortNaturally(names, ({ name }) => name).map(({ name }) => name),
		["Box 3", "V1", "v2", "V10 - spare"],
	);
});
