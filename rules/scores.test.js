import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { figureText, needsCoaching, tierOf, TIERS, weakMetricsOf, weekFigures } from "./scores.js";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4 });
const score = fc.double({ min: 0, max: 100, noNaN: true });

describe("tiers", () => {
	it("change exactly at 70, 80 and 90", () => {
		assert.deepEqual([0, 69.999, 70, 79.99, 80, 89.99, 90, 100].map(tierOf), [
			...["bronze", "bronze", "silver", "silver"],
			...["gold", "gold", "platinum", "platinum"],
		]);
	});

	it("never fall as the score rises", () =>
		check(score, score, (a, b) => {
			const [low, high] = [Math.min(a, b), Math.max(a, b)].map(tierOf);
			return TIERS.indexOf(high) <= TIERS.indexOf(low);
		}));

	it("call for coaching below 80 only", () =>
		check(score, (value) => needsCoaching({ tier: tierOf(value) }) === value < 80));

	it("agree with the score as it is shown", () =>
		check(fc.integer({ min: 0, max: 100_000 }), (thousandths) => {
			const value = thousandths / 1000;
			return tierOf(Number(figureText("overallScore", value))) === tierOf(value);
		}));
});

describe("a week's figures", () => {
	it("have one decimal, and are null for an empty week", () => {
		assert.deepEqual(weekFigures([95, 85, 91]), { averageScore: 90.3, platinumRate: 66.7 });
		assert.deepEqual(weekFigures([]), { averageScore: null, platinumRate: null });
	});

	it("match exact arithmetic, halves rounding up", () =>
		check(fc.array(fc.integer({ min: 0, max: 10_000 }), { minLength: 1 }), (hundredths) => {
			const sum = hundredths.reduce((a, b) => a + b);
			const tenths = Math.floor((sum + 5 * hundredths.length) / (10 * hundredths.length));
			return weekFigures(hundredths.map((each) => each / 100)).averageScore === tenths / 10;
		}));
});

describe("weak metrics", () => {
	it("are those past their mark, and never a missing one", () => {
		const scorecard = {
			overallScore: 64,
			deliveryCompletionRate: 99,
			customerFeedbackScore: null,
			seatbeltRate: 91.5,
			safetyEvents: 0,
			speedingEvents: 3,
		};
		assert.deepEqual(weakMetricsOf(scorecard), [
			{ metric: "seatbeltRate", value: 91.5 },
			{ metric: "speedingEvents", value: 3 },
		]);
	});

	it("fall back on the overall score", () => {
		assert.deepEqual(weakMetricsOf({ overallScore: 72 }), [{ metric: "overallScore", value: 72 }]);
	});
});
