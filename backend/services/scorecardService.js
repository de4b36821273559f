import { dayName } from "../../rules/dates.js";
import { METRICS, tierOf } from "../../rules/scores.js";
import { conflict } from "../utils/errors.js";
import { moveDeadlines } from "./disputeService.js";

async function storedFor({ db }, { employeeId, weekStart }) {
	const [stored] = await db.scorecards.matching({ employeeId, weekStart });
	return stored;
}

// Stores a driver's week whole, so a metric that `values` lacks becomes null. A week that is there
// already keeps its id and publishedAt, and with them its disputes and their deadlines.
export async function saveScorecard(station, values) {
	const { db, timestamp } = station;
	const figures = {
		...Object.fromEntries(METRICS.map(({ name }) => [name, values[name] ?? null])),
		tier: tierOf(values.overallScore),
	};
	const stored = await storedFor(station, values);
	if (stored) return db.scorecards.update(stored, figures);
	return db.scorecards.insert({
		...values,
		...figures,
		publishedAt: values.publishedAt ?? timestamp,
	});
}

export async function addScorecard(station, values) {
	const { fullName } = await station.db.employees.require(values.employeeId);
	if (await storedFor(station, values)) {
		const message = `${fullName} already has a scorecard for the week of ${dayName(values.weekStart)}.`;
		throw conflict("scorecardExists", message, { weekStart: message });
	}
	return saveScorecard(station, values);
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
