// Every stated limit, against a server whose heap is too small to hold what is refused.
import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { say, scratchHost, smallPhoto, workAnEvening } from "./testing/hosting.js";
import { workbook } from "./testing/tableFiles.js";

const MEGABYTE = 1024 * 1024;

// Its header claims 144 megapixels, which would take over 400 MB to decode.
async function boastfulPhoto() {
	const photo = await smallPhoto();
	const frame = photo.indexOf(Buffer.from([0xff, 0xc0]));
	for (const offset of [5, 7]) photo.writeUInt16BE(12_000, frame + offset);
	return photo;
}

test("input past a limit is refused by name, under a memory cap", async (t) => {
	const server = await (await scratchHost(t)).start({ NODE_OPTIONS: "--max-old-space-size=128" });
	const station = await workAnEvening(server.url);
	const { owner, photoUrl } = station;
	const [{ id: _id, ...incident }] = await owner.list("/incidents");
	const thread = await station.thread("org");

	async function postCompressed(bytes) {
		const headers = { Authorization: `Bearer ${owner.token}`, "Content-Encoding": "gzip" };
		const answer = await fetch(`${server.url}/guides`, {
			method: "POST",
			headers,
			body: gzipSync(bytes),
		});
		return { status: answer.status, body: await answer.json() };
	}
	// Announces a gigabyte, and sends none of it.
	async function announce(path) {
		const headers = { Authorization: `Bearer ${owner.token}`, "Content-Length": 1024 * MEGABYTE };
		const begun = request(server.url + path, { method: "POST", headers });
		begun.flushHeaders();
		const [answer] = await once(begun, "response");
		return { status: answer.statusCode, body: await json(answer).finally(() => begun.destroy()) };
	}
	const guide = (size) =>
		owner.post("/guides", { title: "Long", category: "other", bodyMarkdown: "x".repeat(size) });
	const importPeople = (bytes) => owner.upload("/employees/import", bytes);

	const refusals = [
		[413, /1 MB/, () => guide(MEGABYTE)],
		[413, /1 MB/, () => postCompressed(Buffer.alloc(200 * MEGABYTE, " "))],
		[413, /1 MB/, () => announce("/guides")],
		[413, /10 MB/, () => announce("/media")],
		[413, /200 KB/, () => guide(200 * 1024 + 1)],
		[400, /4,000/, () => say(owner, thread, "x".repeat(4001))],
		[413, /10 MB/, () => owner.upload("/media", Buffer.alloc(10 * MEGABYTE + 1))],
		[400, /100 megapixels/, async () => owner.upload("/media", await boastfulPhoto())],
		[
			400,
			/\b6\b/,
			() => owner.post("/incidents", { ...incident, photoUrls: Array(7).fill(photoUrl) }),
		],
		[413, /5 MB/, () => importPeople(Buffer.alloc(5 * MEGABYTE + 1, "a"))],
		[400, /20,000/, () => importPeople(`Name\n${"a\n".repeat(2_500_000)}`)],
		[413, /50 MB/, () => importPeople(workbook({ People: " ".repeat(150 * MEGABYTE) }))],
		[400, /1,000/, () => owner.get("/employees?limit=1001")],
	];
	for (const [expected, limit, send] of refusals) {
		const { status, body } = await send();
		assert.match(body.error?.message ?? "accepted", limit);
		assert.equal(status, expected, body.error.message);
	}
	assert.equal((await guide(200 * 1024)).status, 201);
	assert.equal((await say(owner, thread, "x".repeat(4000))).status, 201);
});
