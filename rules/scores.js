export const TIERS = ["platinum", "gold", "silver", "bronze"];

export const tierOf = (score) =>
	score >= 90 ? "platinum" : score >= 80 ? "gold" : score >= 70 ? "silver" : "bronze";

// toPrecision first, or a mean that is 90.35 on paper can sit just below it and round down.
export const toOneDecimal = (value) => Math.round(Number((value * 10).toPrecision(12))) / 10;

export function weekFigures(scores) {
	if (scores.length === 0) return { averageScore: null, platinumRate: null };
	const platinum = scores.filter((score) => tierOf(score) === "platinum");
	return {
		averageScore: toOneDecimal(scores.reduce((sum, score) => sum + score, 0) / scores.length),
		platinumRate: toOneDecimal((platinum.length / scores.length) * 100),
	};
}
