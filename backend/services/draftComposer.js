// Writes a coaching message from the figures alone, for a station that runs no language model.
import { describeFigure } from "../../rules/scores.js";

const ADVICE = new Map(
	Object.entries({
		overallScore: "Gold starts at 80, and a few small habits can get you there.",
		deliveryCompletionRate: "Before a package comes back, call the customer and try once more.",
		dcrDefects: "If a stop cannot be finished, tell dispatch while you are still there.",
		customerFeedbackScore: "Read the delivery notes at each stop and take a clear photo.",
		safetyEvents: "Leave extra room ahead, and keep the phone in its mount.",
		seatbeltRate: "Buckle up before the van moves, even between close stops.",
		speedingEvents: "Keep to the limit. If the route is running late, call us and we will help.",
	}),
);

const MOST_POINTS = 3;
const SAFETY = ["safetyEvents", "seatbeltRate", "speedingEvents"];

const safetyFirst = (a, b) => SAFETY.includes(b.metric) - SAFETY.includes(a.metric);

const pointOn = (weak) => `• ${describeFigure(weak)}. ${ADVICE.get(weak.metric) ?? ""}`.trim();

export function composeDraft({ firstName, weakMetrics }) {
	const chosen = weakMetrics.toSorted(safetyFirst).slice(0, MOST_POINTS);
	const count = chosen.length === 1 ? "one thing" : "a few things";
	const points =
		chosen.length > 0
			? `Your latest scorecard shows ${count} to work on:\n${chosen.map(pointOn).join("\n")}`
			: "I would like to go over your latest scorecard with you.";
	return [
		`Hi ${firstName}, thank you for your work on the road.`,
		points,
		"If something is getting in the way, tell me and we will sort it out together.",
	].join("\n\n");
}
