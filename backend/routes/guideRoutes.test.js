import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENING, setClock, useTestServer } from "../testing/testServer.js";

const bed = useTestServer();
const GUIDE = { title: "Dogs", category: "safety", bodyMarkdown: "    indented\n\n<b>Stay</b>\n" };

test("managers write guides, stored as typed, and everyone reads them", async () => {
	const station = await bed.station();
	const manager = await station.addPerson("manager");
	const driver = await station.addPerson();
	const guide = await manager.create("/guides", GUIDE);
	assert.deepEqual([guide.bodyMarkdown, guide.updatedAt], [GUIDE.bodyMarkdown, EVENING]);
	assert.deepEqual(await driver.list("/guides?category=safety"), [guide]);
	assert.deepEqual(await driver.list("/guides?category=delivery"), []);
	assert.equal((await driver.patch(`/guides/${guide.id}`, { title: "Cats" })).status, 403);

	const later = "2027-01-15T09:00:00.000Z";
	setClock(later);
	const { item } = await manager.must("patch", `/guides/${guide.id}`, { title: "Loose dogs" });
	assert.deepEqual(item, {
		...guide,
		title: "Loose dogs",
		updatedAt: later,
		version: item.version,
	});

	await manager.must("delete", `/guides/${guide.id}`);
	assert.deepEqual(await driver.list("/guides"), []);
});

test("a guide holds 200 KB, counted in bytes", async () => {
	const { owner } = await bed.station();
	const { id } = await owner.create("/guides", { ...GUIDE, bodyMarkdown: "a".repeat(204_800) });
	for (const bodyMarkdown of ["a".repeat(204_801), "é".repeat(102_401)]) {
		const added = await owner.post("/guides", { ...GUIDE, bodyMarkdown });
		const edited = await owner.patch(`/guides/${id}`, { bodyMarkdown });
		assert.deepEqual([added.status, edited.status], [413, 413]);
		assert.match(added.body.error.message, /200 KB/);
	}
	assert.equal((await owner.list("/guides")).length, 1);
});

test("a guide needs a title, a known category and a body", async () => {
	const { owner } = await bed.station();
	const { body } = await owner.post("/guides", { title: " ", category: "x", bodyMarkdown: "\n" });
	assert.deepEqual(Object.keys(body.error.fields), ["title", "category", "bodyMarkdown"]);
});
