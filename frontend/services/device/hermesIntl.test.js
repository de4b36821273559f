// With Intl cut down to what Hermes has, so that every polyfill is the one that answers.
const IN_HERMES = ["Collator", "DateTimeFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl)) {
	if (!IN_HERMES.includes(name)) delete Intl[name];
}
require("./preparePlatform");
const { dateIn, instantOf, timeIn } = require("../../../rules/dates.js");
const { plural } = require("../../utils/words.js");

test("numbers are worded as they are in a browser", () => {
	expect(Intl.NumberFormat.polyfilled).toBe(true);
	expect(plural(1250, "van")).toBe("1,250 vans");
	expect((99.125).toLocaleString("en-US", { maximumFractionDigits: 10 })).toBe("99.125");
});

test.each([
	["America/New_York", "2027-11-07T22:00:00.000Z"],
	["America/St_Johns", "2027-11-07T20:30:00.000Z"],
	["Australia/Sydney", "2027-11-07T06:00:00.000Z"],
	["Europe/London", "2027-11-07T17:00:00.000Z"],
	["UTC", "2027-11-07T17:00:00.000Z"],
])("17:00 in %s is %s, and reads back the same", (zone, timestamp) => {
	const instant = instantOf("2027-11-07", "17:00", zone);
	expect(instant).toBe(Date.parse(timestamp));
	expect([dateIn(zone, instant), timeIn(zone, instant)]).toEqual(["2027-11-07", "17:00"]);
});
