import { addDays, dayName, instantOf, isInFuture } from "./dates.js";

export const OPENS_AT = "17:00";
export const ROLL_CALL_STATUSES = ["pending", "confirmed", "declined", "noResponse"];
export const ANSWERS = ["confirmed", "declined"];

// A shift is a schedule entry: { date, start, end }.
export const shiftStartsAt = (shift, zone) => instantOf(shift.date, shift.start, zone);

export const shiftEndsAt = (shift, zone) =>
	instantOf(shift.end > shift.start ? shift.date : addDays(shift.date, 1), shift.end, zone);

export const hasStarted = (shift, zone, now) => now >= shiftStartsAt(shift, zone);

export const windowOpensAt = (date, zone) => instantOf(addDays(date, -1), OPENS_AT, zone);

export function windowState(shift, zone, instant) {
	if (instant < windowOpensAt(shift.date, zone)) return "upcoming";
	return hasStarted(shift, zone, instant) ? "closed" : "open";
}

// The status to show. A device with no network must not wait for the server's sweep.
export function statusAt(rollCall, shift, zone, now) {
	const status = rollCall?.status ?? "pending";
	return status === "pending" && hasStarted(shift, zone, now) ? "noResponse" : status;
}

// Why a driver's own answer cannot count, as { code, message }, or null when it can.
// seenStart is the start time that was on their screen, when the device tells it.
export function answerRefusal({ rollCall, shift, zone, stamp, now, seenStart = shift.start }) {
	const day = dayName(shift.date);
	const state = windowState(shift, zone, stamp);
	if (state === "upcoming") {
		const eve = dayName(addDays(shift.date, -1));
		return { code: "windowClosed", message: `Roll call for ${day} opens at 17:00 on ${eve}.` };
	}
	if (state === "closed") {
		return {
			code: "windowClosed",
			message: `Roll call for ${day} closed at ${shift.start}, when the shift started.`,
		};
	}
	if (isInFuture(stamp, now)) {
		return {
			code: "stampInFuture",
			message: "This answer is stamped in the future. Check the device's clock and answer again.",
		};
	}
	if (seenStart !== shift.start || stamp < Date.parse(rollCall.shiftChangedAt)) {
		return {
			code: "shiftChanged",
			message: `Your shift on ${day} now starts at ${shift.start}. Please answer again.`,
		};
	}
	return null;
}

export const isSuperseded = (rollCall, stamp) =>
	[rollCall.respondedAt, rollCall.overrideAt].some((at) => stamp < Date.parse(at));
