import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { addDays } from "./dates.js";
import { deadlineOf, DISPUTE_STATUSES, standingOn, statusChoices } from "./disputes.js";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4 });
const instant = fc.date({
	min: new Date("2026-01-01"),
	max: new Date("2029-01-01"),
	noInvalidDate: true,
});
const zone = fc.constantFrom("America/New_York", "Pacific/Kiritimati", "Asia/Kolkata", "UTC");
const dayOffset = fc.integer({ min: -30, max: 30 });
const DEADLINE = "2027-03-14";

describe("a dispute's deadline", () => {
	it("counts from the station's date, not from UTC's", () => {
		const scorecard = { publishedAt: "2027-01-06T03:00:00.000Z" };
		assert.equal(deadlineOf(scorecard, "America/New_York"), "2027-01-15");
		assert.equal(deadlineOf(scorecard, "UTC"), "2027-01-16");
	});

	it("leaves ten calendar days on the day of publication and one on the ninth after", () =>
		check(instant, zone, fc.nat(30), (published, timeZone, daysLater) => {
			const publishedOn = published.toLocaleDateString("sv", { timeZone });
			const deadline = deadlineOf({ publishedAt: published.toISOString() }, timeZone);
			const { daysLeft } = standingOn(addDays(publishedOn, daysLater), { deadline });
			return daysLeft === Math.max(0, 10 - daysLater);
		}));

	it("expires an open dispute at 0 days left, and no other kind", () =>
		check(fc.constantFrom("open", "submitted", "won", "lost"), dayOffset, (status, offset) => {
			const standing = standingOn(addDays(DEADLINE, offset), { status, deadline: DEADLINE });
			return standing.status === (status === "open" && offset >= 0 ? "expired" : status);
		}));

	it("offers only statuses that the calendar would leave standing, the present one included", () =>
		check(fc.constantFrom(...DISPUTE_STATUSES), dayOffset, (status, offset) => {
			const on = (each) =>
				standingOn(addDays(DEADLINE, offset), { status: each, deadline: DEADLINE });
			const choices = statusChoices(on(status));
			return choices.includes(on(status).status) && choices.every((c) => on(c).status === c);
		}));
});
