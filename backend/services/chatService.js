import { randomUUID } from "node:crypto";
import { Op } from "sequelize";
import { toTimestamp } from "../../rules/dates.js";
import { messageIdOf, threadIdOf } from "../../rules/ids.js";
import { MESSAGES_AFTER_FOUND } from "../../rules/schemas/chat.js";
import { searchForm } from "../../rules/search.js";
import { requireVisible } from "../sync/views.js";
import { conflict } from "../utils/errors.js";
import { claimPhoto } from "./mediaService.js";

// The columns that hold a message's words.
export const reword = (text = "") => ({ text, searchText: searchForm(text) });

// thread is { kind, date?, memberIds? }.
export async function ensureThread({ db, organisation }, thread) {
	const id = threadIdOf(organisation.id, thread);
	return (await db.threads.get(id)) ?? db.threads.insert({ ...thread, id });
}

const withActor = ({ actor }, memberIds) => [...new Set([actor.id, ...memberIds])].sort();

export async function openThread(station, { kind, date, memberIds }) {
	if (kind === "rollCall") return ensureThread(station, { kind, date });
	const members = withActor(station, memberIds);
	for (const id of members) await station.db.users.require(id);
	return ensureThread(station, { kind, memberIds: members });
}

// A thread is its kind with its date or members, so an edit can only say what is already so.
export async function editThread(station, { id, ...changes }) {
	const thread = await requireVisible(station, "threads", id);
	const edited = { ...thread, ...changes };
	if (edited.kind === "direct") edited.memberIds = withActor(station, edited.memberIds);
	if (threadIdOf(station.organisation.id, edited) === id) return thread;
	throw conflict(
		"threadFixed",
		"A thread's kind, date and members cannot change. Open another thread.",
	);
}

// The condition for a thread's messages: all of them, or those up to a few past `around`.
export async function messagesIn({ threadId, around }, station) {
	await requireVisible(station, "threads", threadId);
	if (!around) return { threadId };
	const found = await requireVisible(station, "messages", around);
	const replies = await station.db.messages.find(
		{ threadId, sentAt: { [Op.gt]: found.sentAt } },
		{ order: ["sentAt"], limit: MESSAGES_AFTER_FOUND },
	);
	return { threadId, sentAt: { [Op.lte]: (replies.at(-1) ?? found).sentAt } };
}

async function addMessage({ db, now, organisation, run }, thread, message) {
	// A thread keeps its order within one millisecond, and when the clock is put back.
	const [{ latest }] = await run(
		`SELECT MAX("sentAt") AS latest FROM messages WHERE "orgId" = $1 AND "threadId" = $2`,
		[organisation.id, thread.id],
	);
	return db.messages.insert({
		...message,
		...reword(message.text),
		threadId: thread.id,
		threadKind: thread.kind,
		memberIds: thread.memberIds,
		sentAt: toTimestamp(Math.max(now, Date.parse(latest) + 1 || 0)),
	});
}

export async function sendMessage(station, { clientId, threadId, text, photoUrl }) {
	const { actor, db } = station;
	const thread = await requireVisible(station, "threads", threadId);
	const id = messageIdOf(actor.id, clientId);
	const alreadySent = await db.messages.get(id);
	if (alreadySent) return alreadySent;
	if (photoUrl) await claimPhoto(station, photoUrl, "photoUrl");
	return addMessage(station, thread, { id, clientId, senderId: actor.id, text, photoUrl });
}

// A message from the station itself. `named` lists the employees that it names, in that order.
export async function postNotice(station, thread, text, named = []) {
	return addMessage(station, await ensureThread(station, thread), {
		clientId: randomUUID(),
		text,
		mentions: named.map(({ id, fullName }) => ({ employeeId: id, name: fullName })),
	});
}

export const alertStaff = (station, text, named) =>
	postNotice(station, { kind: "staff" }, text, named);

// Goes to a direct thread that has this person as its only member. No account, no notice.
export async function tellEmployee(station, employeeId, text) {
	const [user] = await station.db.users.matching({ employeeId });
	if (user) await postNotice(station, { kind: "direct", memberIds: [user.id] }, text);
}
