// The writes that the server has not taken yet, oldest first. writes.js describes an entry.
import { createAction } from "@reduxjs/toolkit";
import { signedOut } from "./actions.js";

export const entriesAdded = createAction("outbox/entriesAdded");
export const entryChanged = createAction("outbox/entryChanged");
export const entryRemoved = createAction("outbox/entryRemoved");

export function outboxReducer(entries = [], { type, payload }) {
	switch (type) {
		case entriesAdded.type:
			return [
				...entries.filter(({ id }) => !payload.some((added) => added.id === id)),
				...payload,
			].sort((a, b) => a.order - b.order);
		case entryChanged.type:
			return entries.map((entry) => (entry.id === payload.id ? { ...entry, ...payload } : entry));
		case entryRemoved.type:
			return entries.filter(({ id }) => id !== payload);
		case signedOut.type:
			return [];
		default:
			return entries;
	}
}
