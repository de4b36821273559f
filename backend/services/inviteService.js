import { accessRoster, awaitingInvite, INVITE_DAYS, inviteTerms } from "../../rules/access.js";
import { DAY, toTimestamp } from "../../rules/dates.js";
import { present } from "../sync/views.js";
import { conflict } from "../utils/errors.js";
import { hashOfCode, newCode } from "../utils/secrets.js";
import { logAccess } from "./accessLogService.js";
import { addAccount, hasAccount, requireFreeEmail } from "./accountService.js";
import { hasLeft, requireEmployed } from "./employment.js";
import { cancelInvites, couldGrant, requireGrant, unusedInvites } from "./grantService.js";
import { hashNewPassword } from "./passwordService.js";
import { noAccess, openSession } from "./sessionService.js";

async function personToInvite(station, { email, role, employeeId, fullName }) {
	const { db } = station;
	if (employeeId) return db.employees.require(employeeId);
	const [invited] = await unusedInvites(station, { email });
	if (invited) return db.employees.get(invited.employeeId);
	const known = await db.employees.matching({ email });
	return (
		known.find((person) => !hasLeft(person)) ??
		known[0] ??
		db.employees.insert({ fullName: fullName ?? email.split("@")[0], email, role })
	);
}

async function issueInvite(station, { id, employeeId, email, role }) {
	const { actor, db, now } = station;
	for (const earlier of await unusedInvites(station, { employeeId })) {
		requireGrant(station, earlier.role);
		await db.invites.remove(earlier);
	}
	const code = newCode();
	const invite = await db.invites.insert({
		id,
		employeeId,
		email,
		role,
		issuedBy: actor.id,
		expiresAt: toTimestamp(now + INVITE_DAYS * DAY),
		codeHash: hashOfCode(code),
	});
	await logAccess(station, "invited", invite, { role });
	return { ...invite, code };
}

const isInvitedAsAnother = async (station, { email, employeeId }) =>
	(await unusedInvites(station, { email })).some((invite) => invite.employeeId !== employeeId);

export async function invitePerson(station, details) {
	const { db } = station;
	requireGrant(station, details.role);
	const employee = await personToInvite(station, details);
	const terms = { ...details, employeeId: employee.id };
	// Whoever holds the code becomes this person, with their record and history.
	requireGrant(station, employee.role);
	requireEmployed(employee, "invited");
	if ((await db.users.matching({ employeeId: employee.id })).length > 0) {
		throw conflict("hasAccount", `${employee.fullName} already has an account.`);
	}
	await requireFreeEmail(station, terms.email);
	if (await isInvitedAsAnother(station, terms)) {
		const message = "Someone else is invited with that email. Revoke their invite first.";
		throw conflict("emailInvited", message, { email: message });
	}
	return issueInvite(station, terms);
}

// A receipt keeps `skipped`, so its reasons name no one.
export async function inviteEveryone(station, options) {
	const { actor, db, timestamp } = station;
	const records = {
		employees: await db.employees.find({}, { order: [["fullName", "ASC"]] }),
		users: await db.users.find(),
		invites: await db.invites.find({ usedAt: null }),
	};
	const invites = [];
	const skipped = [];
	for (const person of awaitingInvite(accessRoster(records, timestamp), actor.role, options)) {
		const terms = inviteTerms(person);
		if ((await hasAccount(station, terms.email)) || (await isInvitedAsAnother(station, terms))) {
			skipped.push({ employeeId: person.id, reason: "Someone else uses the same email" });
		} else {
			const invite = await issueInvite(station, terms);
			invites.push({ ...present(actor, "invites", invite), code: invite.code });
		}
	}
	return { invited: invites.length, invites, skipped };
}

export async function revokeInvite(station, { id }) {
	const invite = await station.db.invites.require(id);
	requireGrant(station, invite.role);
	if (invite.usedAt) {
		throw conflict("inviteUsed", "That invite has been used. Disable the account instead.");
	}
	await cancelInvites(station, [invite]);
	return invite;
}

export async function redeemInvite({ database, queue }, { code, email, password }, caller) {
	const passwordHash = await hashNewPassword(password);
	const codeHash = hashOfCode(code);
	const sql = `SELECT "orgId" FROM invites WHERE "codeHash" = $1 AND email = $2`;
	const [found] = await database.query(sql, [codeHash, email]);
	if (!found) throw noAccess();

	return queue.write(found.orgId, async (station) => {
		const { db, timestamp } = station;
		const [invite] = await unusedInvites(station, { codeHash });
		if (!invite || invite.expiresAt <= timestamp) throw noAccess();
		const issuer = await db.users.get(invite.issuedBy);
		const employee = await db.employees.get(invite.employeeId);
		const stands = [invite.role, employee.role].every((role) => couldGrant(issuer, role));
		if (!stands || hasLeft(employee)) throw noAccess();
		await db.invites.update(invite, { usedAt: timestamp });
		const user = await addAccount(station, { employee, email, role: invite.role, passwordHash });
		return openSession(station, user, { ...caller, action: "joined" });
	});
}
