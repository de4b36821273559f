import assert from "node:assert/strict";
import { test } from "node:test";
import { scratchTree } from "../testing/scratchTree.js";
import { sourceStamp } from "./stamp.js";

const NEEDS_A_BUILD = {
	"frontend/App.js": true,
	"frontend/screens/fleet/FleetScreen.js": true,
	"frontend/public/index.html": true,
	"rules/vans.js": true,
	"scripts/web/serviceWorker.js": true,
	"package-lock.json": true,
	"rules/vans.test.js": false,
	"frontend/testing/setup.js": false,
	"frontend/dist/index.html": false,
	"frontend/.expo/devices.json": false,
	"frontend/node_modules/a/index.js": false,
	"backend/server.js": false,
};

for (const [file, needsABuild] of Object.entries(NEEDS_A_BUILD)) {
	test(`a change to ${file} ${needsABuild ? "needs a" : "needs no"} web build`, (t) => {
		const { root, write } = scratchTree(t);
		write("package-lock.json");
		const before = sourceStamp(root, {});
		write(file, "changed");
		assert.equal(sourceStamp(root, {}) !== before, needsABuild);
	});
}

test("a quick build never passes for a full one", (t) => {
	const { root, write } = scratchTree(t);
	write("package-lock.json");
	assert.notEqual(sourceStamp(root, { quick: true }), sourceStamp(root, { quick: false }));
});
