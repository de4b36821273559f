import { can, mayOverride } from "../../rules/abilities.js";
import { dayName, toTimestamp } from "../../rules/dates.js";
import { answerRefusal, ANSWERS, hasStarted, isSuperseded } from "../../rules/rollCall.js";
import { conflict, forbidden, invalid } from "../utils/errors.js";
import { postNotice } from "./chatService.js";
import { dayRow } from "./dayRows.js";
import { assignVanIfFree, takeVan } from "./vanService.js";

export async function requireShift(station, { date, employeeId }) {
	const shift = await dayRow(station, "scheduleEntries", { date, employeeId });
	if (shift) return shift;
	const { fullName } = await station.db.employees.require(employeeId);
	throw conflict("notScheduled", `${fullName} is not scheduled on ${dayName(date)}.`);
}

async function announce(station, { date, employeeId }, news) {
	const employee = await station.db.employees.get(employeeId);
	const text = `${employee.fullName} ${news} ${dayName(date)}.`;
	await postNotice(station, { kind: "rollCall", date }, text, [employee]);
}

// Stores a status, with all that follows from declining or from taking a decline back.
export async function applyStatus(station, before, changes) {
	const { rollCalls } = station.db;
	const [was, is] = [before, changes].map(({ status }) => status === "declined");
	if (is && !was) {
		// A driver who declined in time never had the keys, however late the answer arrives. One whom
		// staff stand down during the shift had them until then.
		const freed = await takeVan(
			station,
			before,
			"declined",
			changes.overrideAt ?? changes.respondedAt,
		);
		await announce(station, before, "can't make it on");
		return rollCalls.update(before, { ...changes, freedVehicleId: freed?.vehicleId ?? null });
	}
	if (is) return rollCalls.update(before, changes);

	const cleared = { reason: null, freedVehicleId: null, coveredBy: null };
	const after = await rollCalls.update(before, { ...changes, ...cleared });
	if (was) {
		const isComing = after.status === "confirmed";
		await announce(station, after, isComing ? "can make it after all on" : "has yet to answer for");
		await assignVanIfFree(station, { ...after, vehicleId: before.freedVehicleId });
	}
	return after;
}

async function recordOwnAnswer(station, { status, respondedAt, reason, seenStart, ...row }) {
	const { now, zone } = station;
	if (!ANSWERS.includes(status)) throw invalid("status", "Answer with confirmed or declined");
	const shift = await requireShift(station, row);
	const rollCall = await dayRow(station, "rollCalls", row);
	const stamp = respondedAt ? Date.parse(respondedAt) : now;

	const refusal = answerRefusal({ rollCall, shift, zone, stamp, now, seenStart });
	if (refusal) throw conflict(refusal.code, refusal.message);
	if (isSuperseded(rollCall, stamp)) return rollCall;

	return applyStatus(station, rollCall, {
		status,
		reason,
		// A clock that runs fast must not outrank the answers that follow.
		respondedAt: toTimestamp(Math.min(stamp, now)),
		arrivedLate: hasStarted(shift, zone, now),
		overrideBy: null,
		overrideAt: null,
	});
}

export async function overrideStatus(station, { status, reason, ...row }) {
	await requireShift(station, row);
	return applyStatus(station, await dayRow(station, "rollCalls", row), {
		status,
		reason,
		arrivedLate: false,
		overrideBy: station.actor.id,
		overrideAt: station.timestamp,
	});
}

export function setRollCallStatus(station, answer) {
	const { actor, organisation } = station;
	const overrides = mayOverride(actor.role, organisation);
	// Staff who also drive answer for themselves with a stamp, as any driver does.
	if (answer.employeeId === actor.employeeId && (!overrides || answer.respondedAt)) {
		return recordOwnAnswer(station, answer);
	}
	if (overrides) return overrideStatus(station, answer);
	throw forbidden(
		can(actor.role, "rollCall.run")
			? "Dispatchers may record answers only once the owner turns that on in the station's settings."
			: "You may answer only your own roll call.",
	);
}

export async function closeUnanswered(station, date) {
	const { db, now, zone } = station;
	for (const rollCall of await db.rollCalls.matching({ date, status: "pending" })) {
		if (hasStarted(await dayRow(station, "scheduleEntries", rollCall), zone, now)) {
			await db.rollCalls.update(rollCall, { status: "noResponse" });
		}
	}
}
