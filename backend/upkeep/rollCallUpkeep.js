import { dateIn, DAY } from "../../rules/dates.js";
import { hasStarted } from "../../rules/rollCall.js";
import { closeUnanswered } from "../services/rollCallService.js";

async function closeWindows({ database, queue }) {
	const now = Date.now();
	const waiting = await database.query(
		`SELECT r."orgId", o."timeZone", r.date, MIN(s.start) AS start FROM "rollCalls" r
			JOIN "scheduleEntries" s
				ON s."orgId" = r."orgId" AND s.date = r.date AND s."employeeId" = r."employeeId"
			JOIN organisations o ON o.id = r."orgId"
			WHERE r.status = 'pending' AND r.date <= $1 GROUP BY r."orgId", o."timeZone", r.date`,
		// No zone's date is later than UTC's tomorrow.
		[dateIn("UTC", now + DAY)],
	);
	const due = waiting.filter((earliest) => hasStarted(earliest, earliest.timeZone, now));
	await Promise.all(
		due.map(({ orgId, date }) => queue.write(orgId, (station) => closeUnanswered(station, date))),
	);
}

export const timers = [{ everyMs: 3000, run: closeWindows }];
