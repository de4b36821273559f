import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { messageIdOf, threadIdOf } from "../../rules/ids.js";
import { direct, say, uploadPhoto } from "../testing/chatting.js";
import { eventually, setClock, TOMORROW, useTestServer } from "../testing/testServer.js";

const bed = useTestServer();

async function channel() {
	const station = await bed.station();
	const [ana, ben] = [await station.addPerson(), await station.addPerson()];
	return { station, ana, ben, org: await station.thread("org") };
}

const textsIn = async (person, thread, query = "") =>
	(await person.list(`/messages?threadId=${thread.id}${query}`)).map(({ text }) => text);

test("a message sent by socket is acknowledged and reaches others without a join", async () => {
	const { ana, ben, org } = await channel();
	const [sender, reader] = [await bed.listen(ana), await bed.listen(ben)];
	const clientId = randomUUID();
	const { item } = await sender.emitWithAck("message:send", {
		clientId,
		threadId: org.id,
		text: " Gate 4 is shut ",
		senderId: ben.user.id,
	});

	assert.equal(item.id, messageIdOf(ana.user.id, clientId));
	assert.equal(item.senderId, ana.user.id);
	assert.equal(item.text, "Gate 4 is shut");
	await eventually(() => reader.records("messages").length > 0);
	assert.deepEqual(reader.records("messages"), [item]);
	assert.equal(reader.heard.at(-1)[0], "message:new");
});

test("a message that is sent again after a lost acknowledgement is stored and heard once", async () => {
	const { ana, ben, org } = await channel();
	const [sender, reader] = [await bed.listen(ana), await bed.listen(ben)];
	const message = { clientId: randomUUID(), threadId: org.id, text: "Once" };
	const [first, second] = await Promise.all([
		sender.emitWithAck("message:send", message),
		sender.emitWithAck("message:send", message),
	]);
	assert.deepEqual(second.item, first.item);
	assert.deepEqual(await ana.create("/messages", message), first.item);

	await say(ben, org, "Marker");
	await eventually(() => reader.records("messages").some(({ text }) => text === "Marker"));
	assert.equal(reader.records("messages").length, 2);
	assert.deepEqual(await textsIn(ben, org), ["Marker", "Once"]);
});

test("two people who pick the same clientId both get their message", async () => {
	const { ana, ben, org } = await channel();
	const clientId = randomUUID();
	await say(ana, org, "From Ana", { clientId });
	await say(ben, org, "From Ben", { clientId });
	assert.deepEqual(await textsIn(ana, org), ["From Ben", "From Ana"]);
});

test("a direct thread is one thread from either side, and closed to everyone else", async () => {
	const { station, ana, ben, org } = await channel();
	const thread = await direct(ana, ben);
	assert.equal((await direct(ben, ana)).id, thread.id);
	assert.equal(thread.id, threadIdOf(ana.user.orgId, thread));

	const outsider = await bed.listen(station.owner);
	const { id } = await say(ana, thread, "Between us");
	await say(ana, org, "Marker");
	await eventually(() => outsider.records("messages").length > 0);
	assert.doesNotMatch(JSON.stringify(outsider.heard), /Between us/);

	for (const path of [`/messages?threadId=${thread.id}`, `/messages/${id}`]) {
		assert.equal((await station.owner.get(path)).status, 404);
	}
	const attempt = { clientId: randomUUID(), threadId: thread.id, text: "Hello" };
	assert.equal((await outsider.emitWithAck("message:send", attempt)).error.status, 404);
	assert.equal((await outsider.emitWithAck("join", thread.id)).error.status, 404);
	assert.equal((await outsider.emitWithAck("join", org.id)).item.id, org.id);
});

test("a driver cannot use the staff thread, nor write to another station", async () => {
	const { station, ana } = await channel();
	const other = await bed.station();
	for (const { id } of [await station.thread("staff"), await other.thread("org")]) {
		const sent = await ana.post("/messages", { clientId: randomUUID(), threadId: id, text: "Hi" });
		assert.equal(sent.status, 404);
	}
	const opened = await ana.post("/threads", { kind: "direct", memberIds: [other.owner.user.id] });
	assert.equal(opened.status, 404);
});

test("anyone opens a day's thread, under the id that a device works out", async () => {
	const { ana, ben } = await channel();
	const day = { kind: "rollCall", date: TOMORROW };
	const thread = await ana.create("/threads", day);
	assert.equal(thread.id, threadIdOf(ana.user.orgId, day));
	await say(ana, thread, "Running late");
	assert.deepEqual(await textsIn(ben, thread), ["Running late"]);
});

test("an empty, overlong or malformed message is refused by field", async () => {
	const { ana, org } = await channel();
	const socket = await bed.listen(ana);
	const send = (fields) =>
		socket.emitWithAck("message:send", { clientId: randomUUID(), threadId: org.id, ...fields });

	assert.match((await send({ text: "  " })).error.fields.text, /Write a message/);
	assert.match((await send({ text: "x".repeat(4001) })).error.fields.text, /4,000/);
	assert.ok((await send({ text: "Hi", clientId: "7" })).error.fields.clientId);
	assert.ok((await send({ photoUrl: "https://example.com/a.jpg" })).error.fields.photoUrl);
	assert.equal((await socket.emitWithAck("message:send", null)).error.status, 400);
	assert.deepEqual(await textsIn(ana, org), []);
	assert.equal((await send({ text: "x".repeat(4000) })).item.text.length, 4000);
});

test("a photo is seen by those who see its message, and cannot be borrowed by others", async () => {
	const { station, ana, ben, org } = await channel();
	const photoUrl = await uploadPhoto(ana);
	assert.equal((await ben.get(photoUrl)).status, 404);

	const message = await say(ana, await direct(ana, ben), undefined, { photoUrl });
	assert.deepEqual([message.text, message.photoUrl], ["", photoUrl]);
	assert.equal((await ben.get(photoUrl)).status, 200);
	assert.equal((await station.owner.get(photoUrl)).status, 404);

	const borrowed = { clientId: randomUUID(), threadId: org.id, photoUrl };
	assert.ok((await station.owner.post("/messages", borrowed)).body.error.fields.photoUrl);
});

test("pages run newest first and keep their order when the clock goes back", async () => {
	const { ana, org } = await channel();
	for (const text of ["1", "2", "3"]) await say(ana, org, text);
	setClock("2027-01-14T22:00:00Z");
	for (const text of ["4", "5"]) await say(ana, org, text);

	const { items, next } = await ana.must("get", `/messages?threadId=${org.id}&limit=3`);
	assert.deepEqual(
		items.map(({ text }) => text),
		["5", "4", "3"],
	);
	assert.deepEqual(await textsIn(ana, org, `&after=${next}`), ["2", "1"]);
});

test("a page around a message holds its next three replies and what came before", async () => {
	const { ana, org } = await channel();
	const sent = [];
	for (const text of "abcdefg") sent.push(await say(ana, org, text));
	assert.deepEqual(await textsIn(ana, org, `&around=${sent[1].id}`), [..."edcba"]);
	assert.deepEqual(await textsIn(ana, org, `&around=${sent[6].id}&limit=2`), [..."gf"]);
});
