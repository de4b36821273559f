// A read marker is the sentAt of the last message seen in a thread: { [threadId]: sentAt }.
import { can } from "../../../rules/abilities.js";
import { addDays } from "../../../rules/dates.js";

export const MARKERS_KEY = "chat.read";

// More than the threads that a snapshot's messages can be spread over and still count.
const MOST_MARKERS = 250;

export function withMarker(markers, threadId, sentAt) {
	const latestFirst = Object.entries({ ...markers, [threadId]: sentAt }).sort(([, a], [, b]) =>
		a < b ? 1 : -1,
	);
	return Object.fromEntries(latestFirst.slice(0, MOST_MARKERS));
}

// Whoever writes in a thread has read it that far, on whichever device.
function lastWritten(messages, viewer) {
	const last = {};
	for (const { threadId, senderId, sentAt, version } of messages) {
		const isOwn = senderId === viewer.id && version !== undefined;
		if (isOwn && sentAt > (last[threadId] ?? "")) last[threadId] = sentAt;
	}
	return last;
}

// Gives { [threadId]: count }.
export function countUnread({ messages, threads, markers = {}, viewer, today }) {
	// A new device should not greet its user with two months of the channel.
	const groupsFrom = addDays(today, -1);
	const hearsDayNotices = can(viewer.role, "rollCall.run");
	const written = lastWritten(messages, viewer);
	const counts = {};
	for (const { threadId, senderId, sentAt } of messages) {
		const thread = threads[threadId];
		if (!thread || senderId === viewer.id) continue;
		if (thread.kind === "rollCall" && (thread.date < today || (!senderId && !hearsDayNotices))) {
			continue;
		}
		const readUpTo = markers[threadId] ?? (thread.kind === "direct" ? "" : groupsFrom);
		if (sentAt <= readUpTo || sentAt <= written[threadId]) continue;
		counts[threadId] = (counts[threadId] ?? 0) + 1;
	}
	return counts;
}
