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

const rate = { most: 100, unit: "%" };
const count = { most: 1_000_000, whole: true };

// A figure under `weakBelow` or over `weakAbove` is one to coach.
export const METRICS = [
	{ name: "overallScore", label: "Overall score", most: 100 },
	{ name: "packagesDelivered", label: "Packages delivered", ...count },
	{ name: "deliveryCompletionRate", label: "Delivery completion rate", ...rate, weakBelow: 99 },
	{ name: "dcrDefects", label: "DCR defects", ...count, weakAbove: 10 },
	{
		name: "customerFeedbackScore",
		label: "Customer feedback score",
		most: 1_000_000,
		weakBelow: 90,
	},
	{ name: "safetyEvents", label: "Safety events", ...count, weakAbove: 0 },
	{ name: "seatbeltRate", label: "Seatbelt rate", ...rate, weakBelow: 99 },
	{ name: "speedingEvents", label: "Speeding events", ...count, weakAbove: 0 },
];

// A dispute or a draft may name something that is not on our scorecard.
export const metricNamed = (name) =>
	METRICS.find((metric) => metric.name === name) ?? { name, label: name };

// Not rounded, or 89.99 would read as 90 beside its Gold.
export const figureText = (name, value) =>
	typeof value === "number"
		? value.toLocaleString("en-US", { maximumFractionDigits: 10 }) + (metricNamed(name).unit ?? "")
		: "—";

export const describeFigure = ({ metric, value }) =>
	`${metricNamed(metric).label}: ${figureText(metric, value)}`;

export const needsCoaching = ({ tier }) => TIERS.indexOf(tier) > TIERS.indexOf("gold");

// With no single metric to point at, the overall score is the thing to talk about.
export function weakMetricsOf(scorecard) {
	const weak = METRICS.map((metric) => ({ ...metric, value: scorecard[metric.name] }))
		.filter(({ value }) => typeof value === "number")
		.filter(({ value, weakBelow, weakAbove }) => value < weakBelow || value > weakAbove)
		.map(({ name, value }) => ({ metric: name, value }));
	return weak.length > 0 ? weak : [{ metric: "overallScore", value: scorecard.overallScore }];
}
