import { METRICS } from "../../rules/scores.js";
import { decimal, integer, json, text } from "./columns.js";

export const scorecards = {
	noun: "scorecard",
	attributes: {
		employeeId: text(),
		weekStart: text(),
		tier: text(),
		...Object.fromEntries(METRICS.map(({ name, whole }) => [name, whole ? integer() : decimal()])),
		publishedAt: text(),
	},
};

export const scorecardWeeks = {
	noun: "scorecard week",
	attributes: {
		weekStart: text(),
		count: integer(),
		averageScore: decimal(),
		platinumRate: decimal(),
	},
};

// Each driver's running totals, so that the all-time boards never read the history.
export const scoreTotals = {
	noun: "score total",
	quiet: true,
	attributes: {
		employeeId: text(),
		weeks: integer(),
		scoreMillionths: decimal(),
		packageWeeks: integer(),
		packages: decimal(),
	},
};

export const leaderboards = {
	noun: "leaderboard",
	attributes: {
		by: text(),
		span: text(),
		// The latest week; null on an all-time board.
		weekStart: text(),
		// [{ employeeId, fullName, rank, value }]
		entries: json([]),
	},
};

export const disputes = {
	noun: "dispute",
	attributes: {
		scorecardId: text(),
		// These two are copied from the scorecard, which a device may no longer hold.
		employeeId: text(),
		weekStart: text(),
		metric: text(),
		reason: text(),
		note: text(""),
		status: text("open"),
		openedAt: text(),
		deadline: text(),
		daysLeft: integer(),
	},
};

export const outreach = {
	noun: "coaching message",
	attributes: {
		employeeId: text(),
		scorecardId: text(),
		draft: text(""),
		sentText: text(),
		sentAt: text(),
		// A user's id.
		sentBy: text(),
		// The direct message that carried it.
		messageId: text(),
	},
};
