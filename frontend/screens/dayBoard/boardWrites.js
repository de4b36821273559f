// The outbox entries of a board. Their effects foresee what the server will do.
import { toTimestamp } from "../../../rules/dates.js";
import { dayRowId } from "../../../rules/ids.js";
import { rowPut, rowRemoved } from "../../store/writes.js";
import { shortDate } from "../../utils/dates.js";
import { freedVanOf, rowOf } from "./board.js";
import { ANSWER_LOOKS } from "./wording.js";

const putDayRow = (kind, date, employeeId, fields) =>
	rowPut(kind, { id: dayRowId(kind, date, employeeId), date, employeeId, ...fields });

const vanEffect = (date, employeeId, vehicleId) =>
	vehicleId
		? putDayRow("vanAssignments", date, employeeId, { vehicleId })
		: rowRemoved("vanAssignments", dayRowId("vanAssignments", date, employeeId));

const overriddenBy = ({ userId, now }) => ({
	overrideBy: userId,
	overrideAt: toTimestamp(now),
	arrivedLate: false,
});

// `changes` is [{ employeeId, from, to }]; the server takes all of them or none.
export const vanChangesWrite = (date, changes, label) => ({
	label: `${label}, ${shortDate(date)}`,
	request: { method: "post", path: `/vans/${date}/changes`, body: { changes } },
	effects: changes.map(({ employeeId, to }) => vanEffect(date, employeeId, to)),
});

// `actor` is { userId, now }.
export function overrideWrite(board, row, { status, reason = null }, actor) {
	const { date, id } = row;
	const fields = { status, reason, ...overriddenBy(actor) };
	const vanEffects = [];
	if (status !== "declined") {
		Object.assign(fields, { freedVehicleId: null, coveredBy: null });
		const van = freedVanOf(board, row);
		if (van && !row.hasLeft) vanEffects.push(vanEffect(date, id, van.id));
	} else if (row.vehicleId) {
		fields.freedVehicleId = row.vehicleId;
		vanEffects.push(vanEffect(date, id, null));
	}
	return {
		label: `Mark ${row.name} as ${ANSWER_LOOKS[status].label.toLowerCase()}, ${shortDate(date)}`,
		request: { method: "put", path: `/roll-call/${date}/${id}`, body: { status, reason } },
		effects: [putDayRow("rollCalls", date, id, fields), ...vanEffects],
	};
}

function coverAnswer(reserve, declined, actor) {
	if (!reserve) return { status: "confirmed", ...overriddenBy(actor) };
	if (reserve.start === declined.start || (reserve.started && declined.started)) return {};
	const unanswered = { respondedAt: null, overrideBy: null, overrideAt: null, arrivedLate: false };
	return { status: "pending", ...unanswered, shiftChangedAt: toTimestamp(actor.now) };
}

// `cover` is { id, name }: a reserve, or someone who is off.
export function coverWrite(board, declined, cover, actor) {
	const { date, id, shiftTypeId, start, end } = declined;
	const van = freedVanOf(board, declined);
	return {
		label: `${cover.name} covers for ${declined.name}, ${shortDate(date)}`,
		request: {
			method: "post",
			path: `/roll-call/${date}/${id}/cover`,
			body: { coveredBy: cover.id },
		},
		effects: [
			putDayRow("scheduleEntries", date, cover.id, { shiftTypeId, start, end }),
			putDayRow("rollCalls", date, cover.id, coverAnswer(rowOf(board, cover.id), declined, actor)),
			putDayRow("rollCalls", date, id, { coveredBy: cover.id }),
			...(van ? [vanEffect(date, cover.id, van.id)] : []),
		],
	};
}
