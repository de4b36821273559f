import { DAY, toTimestamp } from "../../rules/dates.js";
import { IDLE_DAYS } from "../../rules/lifetimes.js";
import { present, viewerOf } from "../sync/views.js";
import { forbidden, unauthenticated } from "../utils/errors.js";
import { hashOf, newToken } from "../utils/secrets.js";
import { matchesHash } from "./passwordService.js";

export const noAccess = () => forbidden("Ask your owner or manager for access", "noAccess");

export async function openSession({ db, now, organisation, timestamp }, user) {
	const token = newToken();
	await db.sessions.insert({
		userId: user.id,
		tokenHash: hashOf(token),
		createdAt: timestamp,
		lastSeenAt: timestamp,
	});
	return { token, user: present(viewerOf(user, organisation, now), "users", user) };
}

export async function signIn({ database, queue }, { email, password }) {
	const [account] = await database.query("SELECT * FROM users WHERE email = $1", [email]);
	if (!account || !(await matchesHash(password, account.passwordHash))) throw noAccess();
	return queue.write(account.orgId, async (station) => {
		const user = await station.db.users.get(account.id);
		if (!user?.active || user.passwordHash !== account.passwordHash) throw noAccess();
		return openSession(station, user);
	});
}

export async function endSessions({ db }, where) {
	for (const session of await db.sessions.find(where)) await db.sessions.remove(session);
}

// Read afresh for every request, so that ending a session takes effect at once in every process.
export async function findSession(database, token) {
	const [found] = await database.query(
		`SELECT s.id AS "sessionId", s."lastSeenAt", u.id, u."orgId", u.role, u."employeeId",
				o.epoch, o."timeZone", o."lastVersion", o."settledOn"
			FROM sessions s JOIN users u ON u.id = s."userId" JOIN organisations o ON o.id = u."orgId"
			WHERE s."tokenHash" = $1 AND u.active AND s."lastSeenAt" > $2`,
		[hashOf(token), toTimestamp(Date.now() - IDLE_DAYS * DAY)],
	);
	if (!found) throw unauthenticated();
	return found;
}
