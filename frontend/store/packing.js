// The stored form of a mirror table: rows as arrays under one list of field names, cut to the
// snapshot's reach and to a budget. The budgets add up to less than 2.5 MB.
import { daysBetween } from "../../rules/dates.js";
import { withinReach } from "../../rules/reach.js";

const USUAL_BUDGET = 24_000;
const BUDGETS = {
	scheduleEntries: 600_000,
	messages: 250_000,
	guides: 220_000,
	vanAssignments: 180_000,
	employees: 160_000,
	rollCalls: 130_000,
	scorecards: 120_000,
	vanHoldings: 100_000,
	incidents: 100_000,
	users: 70_000,
	usualVans: 70_000,
	leaderboards: 60_000,
	vehicles: 50_000,
	threads: 50_000,
};

export const budgetOf = (kind) => BUDGETS[kind] ?? USUAL_BUDGET;

// Rows of one kind differ in their fields where the viewer sees more of their own.
function groupByFields(rows) {
	const groups = new Map();
	for (const row of rows) {
		const fields = Object.keys(row);
		const key = fields.join();
		if (!groups.has(key)) groups.set(key, { fields, values: [] });
		groups.get(key).values.push(Object.values(row));
	}
	return [...groups.values()];
}

// What is nearest to today, or else what changed last, is worth most with no network.
function cutToBudget(rows, today, budget) {
	const distanceOf = (row) => (row.date ? Math.abs(daysBetween(today, row.date) - 0.5) : 0);
	let left = budget;
	return rows
		.map((row) => ({ row, distance: distanceOf(row) }))
		.sort((a, b) => a.distance - b.distance || b.row.version - a.row.version)
		.map(({ row }) => row)
		.filter((row) => {
			const size = JSON.stringify(Object.values(row)).length + 1;
			if (size > left) return false;
			left -= size;
			return true;
		});
}

export function packTable(kind, { rows, removed: _removed, ...head }) {
	const held = Object.values(rows).filter((row) => withinReach(row, head.reach));
	const pack = (kept) => JSON.stringify({ ...head, groups: groupByFields(kept) });
	const whole = pack(held);
	return whole.length <= budgetOf(kind)
		? whole
		: pack(cutToBudget(held, head.date, budgetOf(kind)));
}

export function unpackTable(packed) {
	const { groups, ...head } = JSON.parse(packed);
	const rows = {};
	for (const { fields, values } of groups) {
		for (const cells of values) {
			const row = {};
			fields.forEach((field, index) => (row[field] = cells[index]));
			rows[row.id] = row;
		}
	}
	return { ...head, rows, removed: {} };
}
