import { addDays } from "../../../rules/dates.js";
import { threadIdOf } from "../../../rules/ids.js";
import { newestFirst } from "./timeline.js";

function lastMessages(messages) {
	const last = new Map();
	for (const message of messages) {
		const known = last.get(message.threadId);
		if (!known || newestFirst(message, known) < 0) last.set(message.threadId, message);
	}
	return last;
}

// The channels, tomorrow's roll call and today's keep their places; the rest go by their latest
// message. Earlier days are read from Roll Call or through Search.
export function listThreads({ threads, messages, orgId, today }) {
	const last = lastMessages(messages);
	const tomorrow = addDays(today, 1);
	const dayThread = (date) => {
		const thread = { kind: "rollCall", date };
		return { ...thread, id: threadIdOf(orgId, thread) };
	};
	const ofKind = (kind) => threads.filter((thread) => thread.kind === kind);
	const activityOf = ({ id }) => last.get(id)?.sentAt ?? "";
	const others = [
		...ofKind("direct"),
		...ofKind("rollCall").filter(({ id, date }) => date > tomorrow && last.has(id)),
	].sort((a, b) => (activityOf(a) < activityOf(b) ? 1 : -1));

	return [
		...ofKind("org"),
		...ofKind("staff"),
		dayThread(tomorrow),
		dayThread(today),
		...others,
	].map((thread) => ({ ...thread, last: last.get(thread.id) }));
}
