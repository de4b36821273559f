import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { HOUR, toTimestamp } from "./dates.js";
import { heldAt, HOLDERS_SHOWN, holdersUpTo } from "./holdings.js";

const hour = fc.nat(72);
const holdings = fc.array(fc.tuple(hour, fc.nat(12)), { maxLength: 15 }).map((spans) =>
	spans.map(([start, length], version) => ({
		version,
		heldFrom: toTimestamp(start * HOUR),
		heldUntil: toTimestamp((start + length) * HOUR),
	})),
);

it("puts the holder first, never a later or an undriven holding, whatever the order given", () => {
	const property = fc.property(holdings, hour, (given, when) => {
		const at = toTimestamp(when * HOUR);
		const listed = holdersUpTo(given, at);
		assert.ok(listed.length <= HOLDERS_SHOWN);
		assert.ok(listed.every(({ heldFrom, heldUntil }) => heldFrom <= at && heldFrom < heldUntil));
		if (given.some((holding) => heldAt(holding, at))) assert.ok(heldAt(listed[0], at));
		assert.deepEqual(holdersUpTo([...given].reverse(), at), listed);
	});
	fc.assert(property, { seed: 4, numRuns: 300 });
});
