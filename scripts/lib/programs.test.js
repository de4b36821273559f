import assert from "node:assert/strict";
import { test } from "node:test";
import { scratchTree } from "../testing/scratchTree.js";
import { findChromium } from "./programs.js";

test("the browser is the one in the setting, else the one on PATH", (t) => {
	const { root, write } = scratchTree(t);
	assert.equal(findChromium({ PATH: root }), undefined);
	const onPath = write("google-chrome");
	assert.equal(findChromium({ PATH: root }), onPath);
	const chosen = write("own/browser");
	assert.equal(findChromium({ PATH: root, CHROMIUM_PATH: chosen }), chosen);
	assert.throws(() => findChromium({ PATH: root, CHROMIUM_PATH: `${chosen}2` }), /no such file/);
});
