import { toTimestamp } from "../../../rules/dates.js";
import { dayRowId } from "../../../rules/ids.js";
import { rowPut, rowRemoved } from "../../store/writes.js";
import { shortDate } from "../../utils/dates.js";

const pathOf = ({ date, employeeId }) => `/roll-call/${date}/${employeeId}`;

// The stamp makes the answer count from the tap, however long it then waits for a signal.
export function answering({ shift, status, reason, now }) {
	const { date, employeeId, start } = shift;
	const idOf = (kind) => dayRowId(kind, date, employeeId);
	const isDecline = status === "declined";
	const respondedAt = toTimestamp(now);
	const answered = { date, employeeId, status, respondedAt, overrideBy: null, overrideAt: null };
	return {
		label: `${isDecline ? "Can't make it on" : "Confirm"} ${shortDate(date)}`,
		request: {
			method: "put",
			path: pathOf(shift),
			body: { status, respondedAt, reason, seenStart: start },
		},
		effects: [
			rowPut("rollCalls", { id: idOf("rollCalls"), ...answered }),
			...(isDecline ? [rowRemoved("vanAssignments", idOf("vanAssignments"))] : []),
		],
	};
}

export const answersInOutbox = (outbox, shift) =>
	outbox.filter(({ request }) => request?.path === pathOf(shift));
