import { dateIn } from "../../rules/dates.js";

async function settleNewDays({ database, settleDay }) {
	const stations = await database.query(
		`SELECT id, "timeZone", "settledOn" FROM organisations`,
		[],
	);
	for (const { id, timeZone, settledOn } of stations) {
		if (settledOn !== dateIn(timeZone, Date.now())) await settleDay(id);
	}
}

export const timers = [{ everyMs: 5000, run: settleNewDays }];
