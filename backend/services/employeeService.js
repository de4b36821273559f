import { conflict } from "../utils/errors.js";
import { changeAccount, requireGrant } from "./accountService.js";
import { clearShift, shiftsNotStarted } from "./scheduleService.js";

async function requireFreeTransporterId({ db }, { id, transporterId }) {
	const [holder] = transporterId ? await db.employees.matching({ transporterId }) : [];
	if (holder && holder.id !== id) {
		const message = `${holder.fullName} already has that transporter id.`;
		throw conflict("transporterIdTaken", message, { transporterId: message });
	}
}

export async function addEmployee(station, values) {
	requireGrant(station, values.role ?? "driver");
	await requireFreeTransporterId(station, values);
	return station.db.employees.insert(values);
}

export async function editEmployee(station, { id, ...changes }) {
	const { db } = station;
	const before = await db.employees.require(id);
	await requireFreeTransporterId(station, { id, ...changes });
	const role = changes.role ?? before.role;
	const isLeaving = changes.status === "terminated" && before.status !== "terminated";

	if (role !== before.role || isLeaving) {
		for (const each of [before.role, role]) requireGrant(station, each);
		const [user] = await db.users.matching({ employeeId: id });
		if (user)
			await changeAccount(station, { id: user.id, role, active: user.active && !isLeaving });
	}
	if (isLeaving) {
		for (const shift of await shiftsNotStarted(station, { employeeId: id })) {
			await clearShift(station, shift);
		}
	}
	return db.employees.update(before, changes);
}
