import { dayName } from "../../rules/dates.js";
import { METRICS, tierOf } from "../../rules/scores.js";
import { conflict } from "../utils/errors.js";
import { moveDeadlines } from "./disputeService.js";

// Stores a driver's week whole, so a metric that `values` lacks becomes null. A week that is `stored`
// already keeps its id and publishedAt, and with them its disputes and their deadlines.
export function saveScorecard({ db, timestamp }, stored, values) {
	const tier = tierOf(values.overallScore);
	if (!stored)
		return db.scorecards.insert({ tier, ...values, publishedAt: values.publishedAt ?? timestamp });
	const figures = { tier };
	for (const { name } of METRICS) figures[name] = values[name] ?? null;
	return db.scorecards.update(stored, figures);
}

export async function addScorecard(station, values) {
	const { db } = station;
	const { employeeId, weekStart } = values;
	const { fullName } = await db.employees.require(employeeId);
	if ((await db.scorecards.matching({ employeeId, weekStart })).length > 0) {
		const message = `${fullName} already has a scorecard for the week of ${dayName(weekStart)}.`;
		throw conflict("scorecardExists", message, { weekStart: message });
	}
	return saveScorecard(station, null, values);
}

export async function editScorecard(station, { id, ...changes }) {
	const { db } = station;
	const before = await db.scorecards.require(id);
	const tier = tierOf(changes.overallScore ?? before.overallScore);
	const scorecard = await db.scorecards.update(before, { ...changes, tier });
	if (scorecard.publishedAt !== before.publishedAt) await moveDeadlines(station, scorecard);
	return scorecard;
}

export async function removeScorecard({ db }, { id }) {
	const scorecard = await db.scorecards.require(id);
	const ofIt = { scorecardId: id };
	if ((await db.disputes.findOne(ofIt)) || (await db.outreach.findOne(ofIt))) {
		throw conflict(
			"scorecardInUse",
			"A dispute or a coaching message refers to this scorecard. Edit it instead.",
		);
	}
	return db.scorecards.remove(scorecard);
}

export async function latestScorecards({ db }) {
	const newest = await db.scorecards.findOne({}, { order: [["weekStart", "DESC"]] });
	return newest ? db.scorecards.matching({ weekStart: newest.weekStart }) : [];
}
