import { mayGrant } from "../../rules/abilities.js";
import { DAY, toTimestamp } from "../../rules/dates.js";
import { conflict } from "../utils/errors.js";
import { hashOfCode, newCode } from "../utils/secrets.js";
import { addAccount, requireGrant } from "./accountService.js";
import { hashPassword } from "./passwordService.js";
import { noAccess, openSession } from "./sessionService.js";

const INVITE_DAYS = 7;

async function personToInvite({ db }, { email, role, employeeId, fullName }) {
	if (employeeId) return db.employees.require(employeeId);
	const [known] = await db.employees.matching({ email });
	return known ?? db.employees.insert({ fullName: fullName ?? email.split("@")[0], email, role });
}

export async function invitePerson(station, details) {
	const { actor, db, now } = station;
	requireGrant(station, details.role);
	const employee = await personToInvite(station, details);
	if (await db.users.findOne({ employeeId: employee.id })) {
		throw conflict("hasAccount", `${employee.fullName} already has an account.`);
	}
	const code = newCode();
	const invite = await db.invites.insert({
		...details,
		employeeId: employee.id,
		issuedBy: actor.id,
		expiresAt: toTimestamp(now + INVITE_DAYS * DAY),
		codeHash: hashOfCode(code),
	});
	return { ...invite, code };
}

export async function revokeInvite(station, { id }) {
	const invite = await station.db.invites.require(id);
	requireGrant(station, invite.role);
	return station.db.invites.remove(invite);
}

export async function redeemInvite({ database, queue }, { code, email, password }) {
	const sql = `SELECT id, "orgId" FROM invites WHERE "codeHash" = $1 AND email = $2`;
	const [found] = await database.query(sql, [hashOfCode(code), email]);
	if (!found) throw noAccess();
	const passwordHash = await hashPassword(password);

	return queue.write(found.orgId, async (station) => {
		const { db, timestamp } = station;
		const invite = await db.invites.get(found.id);
		if (!invite || invite.usedAt || invite.expiresAt <= timestamp) throw noAccess();
		const issuer = await db.users.get(invite.issuedBy);
		if (!issuer?.active || !mayGrant(issuer.role, invite.role)) throw noAccess();
		await db.invites.update(invite, { usedAt: timestamp });
		const employee = await db.employees.get(invite.employeeId);
		const user = await addAccount(station, { employee, email, role: invite.role, passwordHash });
		return openSession(station, user);
	});
}
