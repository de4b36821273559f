// An incident is never deleted, and every change to one goes on its timeline.
import { dateIn, dayName, isInFuture, timeIn } from "../../rules/dates.js";
import { FUTURE_TIME, MOST_PHOTOS } from "../../rules/incidents.js";
import { TOO_MANY_PHOTOS } from "../../rules/schemas/incidents.js";
import { invalid } from "../utils/errors.js";
import { alertStaff } from "./chatService.js";
import { claimEvidence, photoUrlOf } from "./mediaService.js";

const FACTS = [
	"vehicleId",
	"employeeId",
	"occurredAt",
	"type",
	"severity",
	"description",
	"damageAreas",
];
const SETTLEMENT = ["outcome", "repairCost", "claimReference"];

async function addEvent({ actor, db, timestamp }, { id: incidentId }, kind, details) {
	const step = (await db.incidentEvents.count({ incidentId })) + 1;
	return db.incidentEvents.insert({
		...details,
		incidentId,
		step,
		kind,
		at: timestamp,
		byEmployeeId: actor?.employeeId,
	});
}

const changesIn = (fields, before, after) =>
	Object.fromEntries(
		fields
			.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]))
			.map((name) => [name, { from: before[name], to: after[name] }]),
	);

// The entry holds the whole settlement, since a reopening and a second closing replace it.
const recordClosing = (station, incident) =>
	addEvent(station, incident, "closed", {
		changes: changesIn(
			SETTLEMENT,
			{ outcome: null, repairCost: null, claimReference: "" },
			incident,
		),
	});

async function checkFacts({ db, now }, { vehicleId, employeeId, occurredAt }) {
	if (occurredAt && isInFuture(Date.parse(occurredAt), now)) {
		throw invalid("occurredAt", FUTURE_TIME);
	}
	if (vehicleId) await db.vehicles.require(vehicleId);
	if (employeeId) await db.employees.require(employeeId);
}

async function attachAll(station, incident, urls, field) {
	const added = [...new Set(urls)].filter((url) => !incident.photoUrls.includes(url));
	const photoUrls = [...incident.photoUrls, ...added];
	if (photoUrls.length > MOST_PHOTOS) throw invalid(field, TOO_MANY_PHOTOS);
	for (const photoUrl of added) {
		await claimEvidence(station, photoUrl, field);
		await addEvent(station, incident, "photoAdded", { photoUrl });
	}
	return station.db.incidents.update(incident, { photoUrls });
}

// It names no person and quotes no description, so that a deletion has nothing to find in it.
async function announce(station, { vehicleId, type, severity, occurredAt }) {
	const { name } = await station.db.vehicles.get(vehicleId);
	const instant = Date.parse(occurredAt);
	const when = `${dayName(dateIn(station.zone, instant))} at ${timeIn(station.zone, instant)}`;
	await alertStaff(station, `Incident logged on ${name}: ${type}, ${severity} severity, ${when}.`);
}

export async function recordIncident(station, { photoUrls = [], ...values }) {
	await checkFacts(station, values);
	const isClosed = values.status === "closed";
	const logged = await station.db.incidents.insert({
		...values,
		closedAt: isClosed ? station.timestamp : null,
	});
	await addEvent(station, logged, "logged");
	const incident = await attachAll(station, logged, photoUrls, "photoUrls");
	if (isClosed) await recordClosing(station, incident);
	return incident;
}

export async function logIncident(station, values) {
	const incident = await recordIncident(station, values);
	await announce(station, incident);
	return incident;
}

// photoUrls only ever adds, so that a device with a stale list removes no one else's photo.
export async function editIncident(station, { id, photoUrls = [], ...changes }) {
	const before = await station.db.incidents.require(id);
	await checkFacts(station, changes);
	const closes = before.status === "open" && changes.status === "closed";
	const reopens = before.status === "closed" && changes.status === "open";
	const incident = await station.db.incidents.update(before, {
		...changes,
		...(closes && { closedAt: station.timestamp }),
		...(reopens && { closedAt: null, outcome: null }),
	});

	const told = closes ? SETTLEMENT : reopens ? ["outcome"] : [];
	const fields = [...FACTS, ...SETTLEMENT].filter((name) => !told.includes(name));
	const edits = changesIn(fields, before, incident);
	if (Object.keys(edits).length > 0) {
		await addEvent(station, incident, "edited", { changes: edits });
	}
	if (closes) await recordClosing(station, incident);
	if (reopens) await addEvent(station, incident, "reopened");
	return attachAll(station, incident, photoUrls, "photoUrls");
}

export async function attachPhoto(station, { id, photoUrl }) {
	return attachAll(station, await station.db.incidents.require(id), [photoUrl], "photoUrl");
}

// The photo stays on the timeline.
export async function detachPhoto(station, { id, photoId }) {
	const incident = await station.db.incidents.require(id);
	const photoUrl = photoUrlOf(photoId);
	if (!incident.photoUrls.includes(photoUrl)) return incident;
	await addEvent(station, incident, "photoRemoved", { photoUrl });
	const photoUrls = incident.photoUrls.filter((url) => url !== photoUrl);
	return station.db.incidents.update(incident, { photoUrls });
}

export async function addNote(station, { id, noteId, text }) {
	return addEvent(station, await station.db.incidents.require(id), "note", { id: noteId, text });
}
