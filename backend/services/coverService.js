import { can } from "../../rules/abilities.js";
import { dayName } from "../../rules/dates.js";
import { conflict, forbidden } from "../utils/errors.js";
import { tellEmployee } from "./chatService.js";
import { dayRow } from "./dayRows.js";
import { overrideStatus, requireShift } from "./rollCallService.js";
import { placeShift } from "./scheduleService.js";
import { assignVanIfFree } from "./vanService.js";

async function requireReserve(station, shift, { fullName }) {
	const { isReserve } = await station.db.shiftTypes.get(shift.shiftTypeId);
	const { status } = await dayRow(station, "rollCalls", shift);
	if (!isReserve || status === "declined") {
		const why = isReserve ? "has declined" : "is not a reserve on";
		throw conflict("notReserve", `${fullName} ${why} ${dayName(shift.date)}.`);
	}
}

// Moves a reserve, or calls in someone who is off, onto a declined shift and its van.
export async function coverShift(station, { date, employeeId, coveredBy }) {
	const { actor, db } = station;
	const shift = await requireShift(station, { date, employeeId });
	const declined = await dayRow(station, "rollCalls", shift);
	const cover = { date, employeeId: coveredBy };
	const isCovered =
		declined.coveredBy &&
		(await dayRow(station, "rollCalls", { date, employeeId: declined.coveredBy }));
	if (declined.status !== "declined" || (isCovered && isCovered.status !== "declined")) {
		const { fullName } = await db.employees.get(employeeId);
		throw conflict("stale", `${fullName}'s shift on ${dayName(date)} no longer needs cover.`);
	}

	const person = await db.employees.require(coveredBy);
	const ownShift = await dayRow(station, "scheduleEntries", cover);
	if (ownShift) await requireReserve(station, ownShift, person);
	else if (!can(actor.role, "rollCall.callIn")) {
		throw forbidden("Only an owner or a manager may call in someone who is off.");
	}

	await placeShift(station, { ...shift, ...cover });
	if (!ownShift) await overrideStatus(station, { ...cover, status: "confirmed" });
	const van = await assignVanIfFree(station, { ...cover, vehicleId: declined.freedVehicleId });
	const when = `${dayName(date)}, ${shift.start} to ${shift.end}`;
	await tellEmployee(
		station,
		coveredBy,
		`You are covering a shift on ${when}${van ? `, in ${van.name}` : ""}.`,
	);
	return db.rollCalls.update(declined, { coveredBy });
}
