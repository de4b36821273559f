import { mayGrant } from "../../rules/abilities.js";
import { conflict, forbidden } from "../utils/errors.js";
import { endSessions } from "./sessionService.js";

export function requireGrant({ actor }, role) {
	if (!mayGrant(actor.role, role)) {
		throw forbidden("Only an owner may give or change the access of an owner or a manager.");
	}
}

// Sign-in takes no organisation, so an email has one account on the whole server.
export async function addAccount({ db, run }, { employee, email, role, passwordHash }) {
	if ((await run("SELECT id FROM users WHERE email = $1", [email])).length > 0) {
		throw conflict("emailTaken", "That email already has an account. Sign in with it instead.");
	}
	await db.employees.update(employee, { role, email: employee.email ?? email });
	return db.users.insert({ email, role, employeeId: employee.id, passwordHash });
}

export async function changeAccount(station, { id, role, active }) {
	const { db } = station;
	const before = await db.users.require(id);
	for (const each of [before.role, role ?? before.role]) requireGrant(station, each);
	const user = await db.users.update(before, { role, active });
	if ((await db.users.count({ role: "owner", active: true })) === 0) {
		throw conflict(
			"lastOwner",
			"The station needs one active owner. Make someone else an owner first.",
		);
	}
	await db.employees.update(await db.employees.get(user.employeeId), { role: user.role });
	if (!user.active) await endSessions(station, { userId: id });
	return user;
}
