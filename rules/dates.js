// A date is "YYYY-MM-DD", a time of day "HH:mm" and an instant milliseconds since 1970.
// Nothing here reads the zone of the machine that it runs on.
import { TZDate, tzOffset } from "@date-fns/tz";
import { remembered } from "./remembered.js";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toTimestamp = (instant) => new Date(instant).toISOString();

const CLOCK_DRIFT = 2 * MINUTE;
export const isInFuture = (instant, now) => instant > now + CLOCK_DRIFT;

export const addDays = remembered((date, days) =>
	toTimestamp(Date.parse(date) + days * DAY).slice(0, 10),
);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = remembered((date) => new Date(date).getUTCDay());

export const weekStartOf = (date, weekStartsOn = 0) =>
	addDays(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));

const wallClockAt = remembered((zone, minute) =>
	toTimestamp((minute + tzOffset(zone, new Date(minute * MINUTE))) * MINUTE),
);

const wallClockIn = (zone, instant) => wallClockAt(zone, Math.floor(instant / MINUTE));

export const dateIn = (zone, instant) => wallClockIn(zone, instant).slice(0, 10);

export const timeIn = (zone, instant) => wallClockIn(zone, instant).slice(11, 16);

export const instantOf = remembered((date, time, zone) => {
	const [year, month, day] = date.split("-").map(Number);
	const [hours, minutes] = time.split(":").map(Number);
	return new TZDate(year, month - 1, day, hours, minutes, zone).getTime();
});

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

// "Fri 15 Jan", for notices and refusals.
export const dayName = (date) =>
	`${WEEKDAYS[weekdayOf(date)]} ${Number(date.slice(8))} ${MONTHS[date.slice(5, 7) - 1]}`;
