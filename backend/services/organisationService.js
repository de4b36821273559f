import { randomUUID } from "node:crypto";
import { toTimestamp } from "../../rules/dates.js";
import { DEFAULT_SHIFT_TYPES } from "../../rules/schedule.js";
import { Changes } from "../sync/changes.js";
import { forbidden } from "../utils/errors.js";
import { addAccount } from "./accountService.js";
import { ensureThread } from "./chatService.js";
import { moveHolding } from "./holdingService.js";
import { hashPassword } from "./passwordService.js";
import { shiftsNotStarted } from "./scheduleService.js";
import { openSession } from "./sessionService.js";
import { addShiftType } from "./shiftTypeService.js";

export const hasOrganisation = async (run) =>
	(await run("SELECT id FROM organisations LIMIT 1", [])).length > 0;

export async function foundOrganisation({ database, queue, settings }, details) {
	const { name, timeZone, fullName, email, password } = details;
	const passwordHash = await hashPassword(password);
	const orgId = randomUUID();

	async function prelude(run) {
		await database.lock(run, "organisations");
		if (!settings.openSignup && (await hasOrganisation(run))) {
			throw forbidden("This server already has its organisation. Ask its owner for access.");
		}
		await database
			.tablesIn({ run, orgId, version: 0, changes: new Changes() })
			.organisations.insert({
				id: orgId,
				name,
				timeZone,
				createdAt: toTimestamp(Date.now()),
				epoch: randomUUID(),
			});
	}

	async function furnish(station) {
		for (const type of DEFAULT_SHIFT_TYPES) await addShiftType(station, type);
		for (const kind of ["org", "staff"]) await ensureThread(station, { kind });
		const employee = await station.db.employees.insert({ fullName, email, role: "owner" });
		const owner = await addAccount(station, { employee, email, role: "owner", passwordHash });
		return openSession(station, owner);
	}

	return queue.write(orgId, furnish, { prelude });
}

export async function editOrganisation(station, changes) {
	const organisation = await station.db.organisations.update(station.organisation, changes);
	if (organisation.timeZone !== station.zone) {
		const moved = { ...station, zone: organisation.timeZone };
		for (const shift of await shiftsNotStarted(station)) await moveHolding(moved, shift);
	}
	return organisation;
}
