import { randomUUID } from "node:crypto";
import { tierOf } from "../../rules/scores.js";

// Noon on 14 January in New York, nine days after these scorecards were published.
export const NOW = "2027-01-14T17:00:00.000Z";
export const WEEK = "2027-01-03";

export const driverNamed = (fullName) => ({
	id: randomUUID(),
	fullName,
	role: "driver",
	status: "active",
});

export const scorecardOf = (employeeId, overallScore, values) => ({
	id: randomUUID(),
	employeeId,
	weekStart: WEEK,
	overallScore,
	tier: tierOf(overallScore),
	publishedAt: "2027-01-05T17:00:00.000Z",
	...values,
});

export const weekOf = (count) => ({
	id: randomUUID(),
	weekStart: WEEK,
	count,
	averageScore: 80,
	platinumRate: 0,
});

export const disputeOn = ({ id: scorecardId, employeeId, weekStart }, values) => ({
	id: randomUUID(),
	scorecardId,
	employeeId,
	weekStart,
	metric: "seatbeltRate",
	reason: "The buckle sensor was faulty",
	note: "",
	status: "open",
	openedAt: "2027-01-06T17:00:00.000Z",
	deadline: "2027-01-15",
	daysLeft: 9,
	...values,
});

// The bodies of the writes that wait in a client's outbox.
export const queuedBodies = (client) =>
	client.store.getState().outbox.map(({ request }) => request.body);
