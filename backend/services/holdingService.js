// The log of who held which van when.
import { Op } from "sequelize";
import { toTimestamp } from "../../rules/dates.js";
import { HOLDERS_SHOWN, holdersUpTo, wasDriven } from "../../rules/holdings.js";
import { shiftEndsAt, shiftStartsAt } from "../../rules/rollCall.js";

const spanOf = (shift, zone) => ({
	heldFrom: toTimestamp(shiftStartsAt(shift, zone)),
	heldUntil: toTimestamp(shiftEndsAt(shift, zone)),
});

async function openHolding({ db }, { date, employeeId }) {
	const holdings = await db.vanHoldings.matching({ date, employeeId });
	return holdings.find(({ releasedAt }) => !releasedAt);
}

// A swap during a shift counts from that moment. A first van that is merely recorded late counts
// from the start of the shift.
async function isMidShiftSwap({ db, timestamp }, { date, employeeId }, vehicleId, span) {
	if (timestamp <= span.heldFrom || timestamp >= span.heldUntil) return false;
	const where = { date, [Op.or]: [{ employeeId }, { vehicleId }] };
	return (await db.vanHoldings.find(where)).some(wasDriven);
}

export async function beginHolding(station, shift, vehicleId) {
	const { actor, db, timestamp, zone } = station;
	const span = spanOf(shift, zone);
	if (await isMidShiftSwap(station, shift, vehicleId, span)) span.heldFrom = timestamp;
	await db.vanHoldings.insert({
		...span,
		date: shift.date,
		employeeId: shift.employeeId,
		vehicleId,
		assignedAt: timestamp,
		assignedBy: actor?.employeeId,
	});
}

export async function endHolding(station, assignment, releaseReason, since = station.timestamp) {
	const { actor, db, timestamp } = station;
	const holding = await openHolding(station, assignment);
	// A decline entered after the shift corrects the record: they never came.
	const end = releaseReason === "declined" && since >= holding.heldUntil ? holding.heldFrom : since;
	await db.vanHoldings.update(holding, {
		heldUntil: [holding.heldFrom, end, holding.heldUntil].sort()[1],
		releasedAt: timestamp,
		releasedBy: actor?.employeeId,
		releaseReason,
	});
}

export async function moveHolding(station, shift) {
	const holding = await openHolding(station, shift);
	const span = spanOf(shift, station.zone);
	const beganWithSwap = holding.heldFrom === holding.assignedAt;
	if (beganWithSwap) span.heldFrom = [span.heldFrom, holding.heldFrom, span.heldUntil].sort()[1];
	await station.db.vanHoldings.update(holding, span);
}

export const DRIVEN = { heldUntil: { [Op.gt]: { [Op.col]: "heldFrom" } } };

// Whoever held the van at that time, then the few before them.
export async function holdersAt({ db, timestamp }, { id, at = timestamp }) {
	await db.vehicles.require(id);
	const holdings = await db.vanHoldings.find(
		{ vehicleId: id, heldFrom: { [Op.lte]: at }, ...DRIVEN },
		{
			order: [
				["heldFrom", "DESC"],
				["releasedAt", "DESC NULLS FIRST"],
			],
			limit: HOLDERS_SHOWN,
		},
	);
	return holdersUpTo(holdings, at);
}
