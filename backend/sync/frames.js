import { eventOf } from "../../rules/kinds.js";
import { maySee, ownersOf, present } from "./views.js";

const emptyFrame = (epoch) => ({ epoch, changed: {}, removed: {} });

// Someone who could see a row and no longer may gets a removal. `changes` may span several writes,
// oldest first. A row that they made and removed again still gets one, because its author, or a
// snapshot taken in between, has it.
export function frameFor(viewer, changes) {
	const latest = new Map();
	for (const { kind, id, before, after, version } of changes) {
		const record = present(viewer, kind, after);
		if (record) latest.set(kind + id, ["changed", kind, record]);
		else if (maySee(viewer, kind, before))
			latest.set(kind + id, ["removed", kind, { id, version }]);
	}
	const frame = emptyFrame(viewer.epoch);
	for (const [part, kind, entry] of latest.values()) (frame[part][kind] ??= []).push(entry);
	return frame;
}

// Splits a frame into socket events: [[event, payload]].
export function eventsOf(frame) {
	const events = new Map();
	for (const part of ["changed", "removed"]) {
		for (const [kind, rows] of Object.entries(frame[part])) {
			const event = eventOf(kind);
			if (!events.has(event)) events.set(event, emptyFrame(frame.epoch));
			events.get(event)[part][kind] = rows;
		}
	}
	const [dashboard] = frame.changed.dashboards ?? [];
	if (dashboard) events.set("dashboard:update", { epoch: frame.epoch, ...dashboard });
	return [...events];
}

// Splits listeners of one role into those who get the same frame, so that it is built and encoded
// once: everyone who owns none of the changed rows together, and each owner alone.
export function audiencesOf(roleViewer, listeners, changes) {
	const owners = new Set();
	for (const { kind, before, after } of changes) {
		for (const row of [before, after]) {
			if (row) for (const owner of ownersOf(roleViewer, kind, row)) owners.add(owner);
		}
	}
	const audiences = new Map();
	for (const listener of listeners) {
		const { id, employeeId } = listener.user;
		const key = owners.has(id) || owners.has(employeeId) ? id : "everyone";
		if (!audiences.has(key)) {
			audiences.set(key, { viewer: { ...roleViewer, id, employeeId }, listeners: [] });
		}
		audiences.get(key).listeners.push(listener);
	}
	return audiences.values();
}
