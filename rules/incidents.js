import { dateIn } from "./dates.js";
import { compareText } from "./naturalOrder.js";

export const INCIDENT_TYPES = ["collision", "damage", "mechanical", "other"];
export const SEVERITIES = ["low", "medium", "high"];
export const INCIDENT_STATUSES = ["open", "closed"];
export const OUTCOMES = ["repaired", "noRepair", "claimed", "writtenOff", "duplicate"];
export const MOST_PHOTOS = 6;

// Left and right are the driver's, facing forward.
export const DAMAGE_AREAS = [
	"front",
	"windscreen",
	"roof",
	"rear",
	"leftFront",
	"leftSide",
	"leftRear",
	"rightFront",
	"rightSide",
	"rightRear",
];

export const FUTURE_TIME = "That time is in the future";

// `from` and `to` are the station's dates, both included. Any other filter is a field's value.
export function fitsFilters(incident, { from, to, ...fields }, zone) {
	if (Object.entries(fields).some(([name, value]) => value && incident[name] !== value)) {
		return false;
	}
	if (!from && !to) return true;
	const date = dateIn(zone, Date.parse(incident.occurredAt));
	return (!from || date >= from) && (!to || date <= to);
}

export const newestFirst = (incidents) =>
	[...incidents].sort((a, b) => compareText(b.occurredAt, a.occurredAt) || compareText(b.id, a.id));

// Where a van is damaged, by those of its incidents that are still open.
export const openDamage = (incidents) =>
	DAMAGE_AREAS.filter((area) =>
		incidents.some(({ status, damageAreas }) => status === "open" && damageAreas.includes(area)),
	);
