import { countUnread, withMarker } from "./unread.js";

const threads = {
	org: { kind: "org" },
	direct: { kind: "direct" },
	tomorrow: { kind: "rollCall", date: "2027-01-15" },
	yesterday: { kind: "rollCall", date: "2027-01-13" },
};
const message = (threadId, day, senderId = "ana") => ({
	threadId,
	senderId,
	version: 1,
	sentAt: `2027-01-${day}T12:00:00.000Z`,
});
const count = (messages, { role = "driver", markers } = {}) =>
	countUnread({ messages, threads, markers, viewer: { id: "me", role }, today: "2027-01-14" });

test("a new device counts every direct message but only the latest of a group's", () => {
	const messages = ["org", "direct"].flatMap((id) => [message(id, "02"), message(id, "14")]);
	expect(count(messages)).toEqual({ org: 1, direct: 2 });
	expect(count(messages, { markers: { org: "2027-01-01", direct: messages[3].sentAt } })).toEqual({
		org: 2,
	});
});

test("a colleague's decline counts for staff alone, and a day gone by for no one", () => {
	const messages = [message("tomorrow", "14", null), message("yesterday", "13")];
	expect(count(messages)).toEqual({});
	expect(count(messages, { role: "dispatcher" })).toEqual({ tomorrow: 1 });
});

test("a reply from any device marks what came before it as read", () => {
	const messages = [
		message("direct", "02"),
		message("direct", "03", "me"),
		message("direct", "04"),
	];
	expect(count(messages)).toEqual({ direct: 1 });
});

test("only the latest markers are kept", () => {
	let markers;
	for (let number = 1000; number < 1400; number += 1) {
		markers = withMarker(markers, `thread-${number}`, String(number));
	}
	expect(Object.keys(markers)).toHaveLength(250);
	expect([markers["thread-1149"], markers["thread-1150"]]).toEqual([undefined, "1150"]);
});
