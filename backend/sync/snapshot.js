import { Op } from "sequelize";
import { addDays } from "../../rules/dates.js";
import { KINDS } from "../../rules/kinds.js";
import { grantCondition, grantsFor, present } from "./views.js";
import { VISIBILITY } from "./visibility.js";

function reachOn(today, { field, from, to, or }) {
	const dateAt = (days) => (days === undefined ? undefined : addDays(today, days));
	return { field, from: dateAt(from), to: dateAt(to), or };
}

// The rows of a grant that are within reach. Each is a search of its own, since an OR would keep
// the database from using its indexes.
function searchesFor(granted, reach) {
	if (!reach) return [granted];
	const { field, from = "", to, or } = reach;
	const recent = {
		[Op.and]: [granted, { [field]: { [Op.gte]: from, ...(to && { [Op.lte]: to }) } }],
	};
	if (!or) return [recent];
	// Given two lists for one column, SQLite reads every row of the first.
	const inBoth = Object.entries(or).map(([column, values]) => [
		column,
		values.filter((value) => granted[column]?.includes(value) ?? true),
	]);
	return [recent, { ...granted, ...Object.fromEntries(inBoth) }];
}

async function recordsOf({ actor, db }, kind, reach) {
	// Ties are settled too, or two snapshots could cut a week of scorecards at different rows.
	const latestFirst = [reach?.field, "version", "id"].map((column) => [column, "DESC"]);
	const records = new Map();
	for (const grant of grantsFor(actor.role, kind)) {
		const limit = grant.limit ?? VISIBILITY[kind].reach?.limit;
		for (const where of searchesFor(grantCondition(actor, kind, grant), reach)) {
			for (const row of await db[kind].find(where, limit && { limit, order: latestFirst })) {
				records.set(row.id, present(actor, kind, row));
			}
		}
	}
	return [...records.values()];
}

export const snapshotTag = ({ epoch, id, today }, version) =>
	`"${epoch}.${id}.${version}.${today}"`;

// All that the actor's device holds, at one version.
export async function takeSnapshot(station) {
	const { actor, db, organisation, today } = station;
	const reach = {};
	const records = {};
	for (const kind of KINDS) {
		if (VISIBILITY[kind].reach) reach[kind] = reachOn(today, VISIBILITY[kind].reach);
		records[kind] = await recordsOf(station, kind, reach[kind]);
	}
	const user = present(actor, "users", await db.users.get(actor.id));
	return {
		epoch: actor.epoch,
		version: organisation.lastVersion,
		date: today,
		user,
		reach,
		records,
	};
}
