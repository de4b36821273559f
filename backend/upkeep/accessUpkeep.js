import { Op } from "sequelize";
import { DAY, HOUR, MINUTE, toTimestamp } from "../../rules/dates.js";
import { storeLastSeen } from "../services/lastSeenService.js";
import { endSessions, idleCutoff } from "../services/sessionService.js";

// Until then an unused invite still shows as expired.
const INVITES_KEPT_DAYS = 60;

export async function newDay(station) {
	const { db, now, timestamp } = station;
	await endSessions(station, { lastSeenAt: { [Op.lte]: idleCutoff() } });
	const cutoffs = { resetCodes: timestamp, invites: toTimestamp(now - INVITES_KEPT_DAYS * DAY) };
	for (const [kind, cutoff] of Object.entries(cutoffs)) {
		for (const row of await db[kind].find({ expiresAt: { [Op.lte]: cutoff } })) {
			await db[kind].remove(row);
		}
	}
}

async function dropSpentRateCounts({ database }) {
	if (database.isEmbedded) return;
	await database.query(`DELETE FROM "rateCounts" WHERE expire < $1`, [Date.now()]);
}

export const timers = [
	{ everyMs: MINUTE, run: storeLastSeen },
	{ everyMs: HOUR, run: dropSpentRateCounts },
];
