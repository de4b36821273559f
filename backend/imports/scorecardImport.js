import { z } from "zod";
import { dayName } from "../../rules/dates.js";
import { employeeSchema } from "../../rules/schemas/employees.js";
import { scorecardEditSchema } from "../../rules/schemas/scores.js";
import { METRICS } from "../../rules/scores.js";
import { saveScorecard } from "../services/scorecardService.js";
import { conflict } from "../utils/errors.js";
import { count, figure, keyOf, percentage } from "./cells.js";
import { TRANSPORTER_ID } from "./peopleImport.js";
import { badRow, Skip } from "./runImport.js";
import { settleWeeks, weekReader } from "./weeks.js";

const OTHER_TITLES = {
	overallScore: ["score"],
	packagesDelivered: ["packages", "deliveredpackages"],
	deliveryCompletionRate: ["dcr"],
};

const metricColumn = ({ name, whole, most }) => ({
	titles: [keyOf(name), ...(OTHER_TITLES[name] ?? [])],
	read: whole ? count : most === 100 ? percentage : figure,
});

const layout = {
	one: "driver and week",
	needs: [["transporterId"], ["overallScore"]],
	columns: {
		transporterId: TRANSPORTER_ID,
		week: { titles: ["weekstart", "weekstarting", "weekof", "week"], readerFor: weekReader },
		...Object.fromEntries(METRICS.map((metric) => [metric.name, metricColumn(metric)])),
	},
};

const schema = scorecardEditSchema
	.partial()
	.extend({ transporterId: employeeSchema.shape.transporterId, week: z.any().optional() });

// The stored scorecards of each week that the file would write to.
async function weeksIn({ db }, records, weekOf, drivers) {
	const weeks = new Map();
	for (const { values } of records) {
		const weekStart = drivers.has(values.transporterId) && weekOf(values.week, () => {});
		if (!weekStart || weeks.has(weekStart)) continue;
		const stored = await db.scorecards.matching({ weekStart });
		weeks.set(weekStart, new Map(stored.map((scorecard) => [scorecard.employeeId, scorecard])));
	}
	return weeks;
}

async function begin(station, table, { weekStart: given, publishedAt, overwrite, dryRun }) {
	const weekOf = settleWeeks(table, given, station.organisation);
	const employees = await station.db.employees.find();
	const drivers = new Map(
		employees.flatMap((person) => (person.transporterId ? [[person.transporterId, person]] : [])),
	);
	const names = new Map(employees.map(({ id, fullName }) => [id, fullName]));
	const weeks = await weeksIn(station, table.records, weekOf, drivers);
	const existingWeeks = [...weeks.keys()].filter((week) => weeks.get(week).size > 0).sort();
	if (existingWeeks.length > 0 && !overwrite && !dryRun) {
		const message = `The week of ${dayName(existingWeeks[0])} already has scorecards. Confirm to overwrite them.`;
		throw conflict("weekExists", message);
	}

	return {
		details: { weeks: [...weeks.keys()].sort(), existingWeeks },
		nameOf: ({ employeeId }) => names.get(employeeId),
		remember: (saved) => weeks.get(saved.weekStart).set(saved.employeeId, saved),

		find({ transporterId, week }) {
			if (!transporterId) throw badRow("The transporter id is blank.");
			const driver = drivers.get(transporterId);
			if (!driver) throw new Skip(`Unknown transporter id ${transporterId}: no one in HR has it.`);
			const weekStart = weekOf(week, () => {});
			if (!weekStart) throw badRow("The week is blank.");
			return weeks.get(weekStart).get(driver.id);
		},

		async save(stored, { transporterId, week, ...metrics }, warn) {
			const weekStart = weekOf(week, warn);
			const employeeId = drivers.get(transporterId).id;
			// A driver who is added to a week later shares its dispute deadline.
			const [ofWeek] = weeks.get(weekStart).values();
			if (metrics.overallScore === undefined) throw badRow("The overall score is blank.");
			if (weekStart > station.today) warn(`The week of ${dayName(weekStart)} has not begun yet.`);
			return saveScorecard(station, stored, {
				employeeId,
				weekStart,
				publishedAt: publishedAt ?? ofWeek?.publishedAt,
				...metrics,
			});
		},
	};
}

export const importer = { url: import.meta.url, layout, schema, begin };
