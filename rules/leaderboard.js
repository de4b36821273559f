import { summaryId } from "./ids.js";
import { compareText } from "./naturalOrder.js";

export const MEASURES = ["score", "packages"];
export const SPANS = ["week", "all"];

export const leaderboardId = (orgId, { by, span }) => summaryId("leaderboards", orgId, by, span);

// Highest value first. Ties share a rank and the next is skipped: 1, 1, 3.
export function ranked(entries) {
	let rank = 0;
	return [...entries]
		.sort(
			(a, b) =>
				b.value - a.value ||
				compareText(a.fullName, b.fullName) ||
				compareText(a.employeeId, b.employeeId),
		)
		.map((entry, index, sorted) => {
			if (entry.value !== sorted[index - 1]?.value) rank = index + 1;
			return { ...entry, rank };
		});
}

// Scores add up as whole millionths, so that edits leave no rounding error in a running total.
const MILLIONTHS = 1_000_000;

export const NO_TOTALS = { weeks: 0, scoreMillionths: 0, packageWeeks: 0, packages: 0 };

// A driver's totals with one scorecard added (sign 1) or taken away (sign -1).
export const totalsWith = (totals, { overallScore, packagesDelivered }, sign) => ({
	weeks: totals.weeks + sign,
	scoreMillionths: totals.scoreMillionths + sign * Math.round(overallScore * MILLIONTHS),
	packageWeeks: totals.packageWeeks + (packagesDelivered === null ? 0 : sign),
	packages: totals.packages + sign * (packagesDelivered ?? 0),
});

// The mean is ranked as it is shown, to two decimals, so that equal figures share a rank.
export const allTimeFigures = ({ weeks, scoreMillionths, packageWeeks, packages }) => ({
	score: weeks > 0 ? Math.round(scoreMillionths / (weeks * (MILLIONTHS / 100))) / 100 : null,
	packages: packageWeeks > 0 ? packages : null,
});
