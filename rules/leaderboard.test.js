import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { allTimeFigures, NO_TOTALS, ranked, totalsWith } from "./leaderboard.js";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4 });
const entriesOf = (values) =>
	values.map((value, index) => ({ employeeId: `e${index}`, fullName: `N${index % 3}`, value }));
const entries = fc.array(fc.integer({ min: 0, max: 6 }), { maxLength: 30 }).map(entriesOf);

describe("ranks", () => {
	it("are shared by a tie, and the next is skipped", () => {
		const ranks = ranked(entriesOf([80, 95, 95, 0])).map(({ rank }) => rank);
		assert.deepEqual(ranks, [1, 1, 3, 4]);
	});

	it("are one more than the number of drivers ahead", () =>
		check(entries, (given) =>
			ranked(given).every(
				({ rank, value }) => rank === 1 + given.filter((other) => other.value > value).length,
			),
		));

	it("come in one order however the drivers were stored", () =>
		check(entries, (given) => assert.deepEqual(ranked(given), ranked([...given].reverse()))));
});

describe("running totals", () => {
	const scorecards = fc.array(
		fc.record({
			overallScore: fc.double({ min: 0, max: 100, noNaN: true }),
			packagesDelivered: fc.option(fc.nat(3000)),
		}),
	);
	const apply = (totals, cards, sign) =>
		cards.reduce((sum, card) => totalsWith(sum, card, sign), totals);

	it("keep no trace of scorecards that were added and taken away", () =>
		check(scorecards, scorecards, (kept, undone) => {
			const all = apply(NO_TOTALS, [...undone, ...kept], 1);
			assert.deepEqual(apply(all, undone, -1), apply(NO_TOTALS, kept, 1));
		}));

	it("give the mean to two decimals, and no packages where none were recorded", () => {
		const cards = [95, 85, 91].map((overallScore) => ({ overallScore, packagesDelivered: null }));
		assert.deepEqual(allTimeFigures(apply(NO_TOTALS, cards, 1)), { score: 90.33, packages: null });
		assert.deepEqual(allTimeFigures(NO_TOTALS), { score: null, packages: null });
	});
});
