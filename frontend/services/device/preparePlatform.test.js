import { TZDate } from "@date-fns/tz";
import { deviceTimeZone } from "./deviceTimeZone.js";
import "./preparePlatform";

test("the polyfill keeps the device's own time zone as the default", () => {
	expect(Intl.DateTimeFormat.polyfilled).toBe(true);
	expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(deviceTimeZone);
});

test.each([
	["America/Chicago", 13, "2027-03-13T23:00:00.000Z"],
	["America/Chicago", 14, "2027-03-14T22:00:00.000Z"],
	["America/Phoenix", 14, "2027-03-15T00:00:00.000Z"],
	["America/St_Johns", 14, "2027-03-14T19:30:00.000Z"],
	["Asia/Kolkata", 14, "2027-03-14T11:30:00.000Z"],
	["Europe/London", 14, "2027-03-14T17:00:00.000Z"],
])("under the polyfill, 17:00 in %s on March %i is %s", (zone, day, instant) => {
	expect(new Date(+new TZDate(2027, 2, day, 17, 0, zone)).toISOString()).toBe(instant);
});
