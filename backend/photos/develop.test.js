import assert from "node:assert/strict";
import { it } from "node:test";
import { jpeg } from "../testing/pictures.js";
import { developPhoto } from "./develop.js";

it("asks for a retry once 256 MB of photos are waiting, and takes more when they are done", async () => {
	const heavy = Buffer.concat([await jpeg()], 10 * 2 ** 20);
	const outcomes = await Promise.allSettled(Array.from({ length: 27 }, () => developPhoto(heavy)));
	assert.deepEqual(
		outcomes.flatMap(({ reason }) => reason?.status ?? []),
		[429, 429],
	);
	assert.ok((await developPhoto(heavy)).thumb.length > 0);
});
