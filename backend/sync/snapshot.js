import { Op } from "sequelize";
import { addDays } from "../../rules/dates.js";
import { KINDS } from "../../rules/kinds.js";
import { grantCondition, grantsFor, present } from "./views.js";
import { VISIBILITY } from "./visibility.js";

function reachOn(today, { field, from, to, or }) {
	const dateAt = (days) => (days === undefined ? undefined : addDays(today, days));
	return { field, from: dateAt(from), to: dateAt(to), or };
}

// Each is a search of its own, since an OR would keep the database from using its indexes.
function reachConditions(reach) {
	if (!reach) return [{}];
	const { field, from = "", to, or } = reach;
	const recent = { [field]: { [Op.gte]: from, ...(to && { [Op.lte]: to }) } };
	return or ? [recent, or] : [recent];
}

async function recordsOf({ actor, db }, kind, reach) {
	const limit = VISIBILITY[kind].reach?.limit;
	// Ties are settled too, or two snapshots could cut a week of scorecards at different rows.
	const latestFirst = [reach?.field, "version", "id"].map((column) => [column, "DESC"]);
	const options = limit && { limit, order: latestFirst };
	const records = new Map();
	for (const grant of grantsFor(actor.role, kind)) {
		for (const condition of reachConditions(reach)) {
			const where = { [Op.and]: [grantCondition(actor, kind, grant), condition] };
			for (const row of await db[kind].find(where, options)) {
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
