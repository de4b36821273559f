import { json, secret, text } from "./columns.js";

export const threads = {
	noun: "thread",
	attributes: { kind: text(), date: text(), memberIds: json([]) },
};

export const messages = {
	noun: "message",
	attributes: {
		threadId: text(),
		// A user's id, or null for a notice from the station itself.
		senderId: text(),
		text: text(""),
		photoUrl: text(),
		sentAt: text(),
		clientId: text(),
		// Copied from the thread, so that who may see a message shows on the message.
		threadKind: secret(text()),
		memberIds: secret(json([])),
		// [{ employeeId, name }] for each person that a notice names, so that a deletion finds it.
		mentions: secret(json([])),
		// The text in its search form (rules/search.js).
		searchText: secret(text("")),
	},
};
