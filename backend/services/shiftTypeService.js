import { conflict } from "../utils/errors.js";
import { changeShift, shiftsNotStarted } from "./scheduleService.js";

export async function addShiftType({ db }, values) {
	const last = await db.shiftTypes.findOne({}, { order: [["position", "DESC"]] });
	return db.shiftTypes.insert({ ...values, position: (last?.position ?? 0) + 1 });
}

export async function editShiftType(station, { id, ...changes }) {
	const before = await station.db.shiftTypes.require(id);
	const type = await station.db.shiftTypes.update(before, changes);
	if (type.start !== before.start || type.end !== before.end) {
		for (const shift of await shiftsNotStarted(station, { shiftTypeId: id })) {
			await changeShift(station, shift, { start: type.start, end: type.end });
		}
	}
	return type;
}

export async function removeShiftType({ db }, { id }) {
	const type = await db.shiftTypes.require(id);
	if (await db.scheduleEntries.findOne({ shiftTypeId: id })) {
		throw conflict(
			"inUse",
			`${type.name} is on the schedule, so it can be renamed but not deleted.`,
		);
	}
	return db.shiftTypes.remove(type);
}
