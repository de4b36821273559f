import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";
import { freePort } from "../scripts/lib/freePort.js";
import { SETTINGS } from "./config/settings.js";
import { VERSION } from "./config/version.js";
import { scratchHost } from "./testing/hosting.js";
import { runCommand } from "./testing/serverProcess.js";

async function assertOneLine(args, variables, pattern) {
	const { status, output } = await runCommand(args, variables);
	assert.equal(status, 1, output);
	assert.match(output, /^station-ops: [^\n]+\n$/);
	assert.match(output, pattern);
	return output;
}

test("--version prints the release, and --help every command and setting", async () => {
	assert.deepEqual(await runCommand(["--version"]), { status: 0, output: `${VERSION}\n` });
	const { status, output } = await runCommand(["--help"]);
	assert.equal(status, 0);
	for (const name of ["backup", "restore", "move-to-postgres", ...Object.keys(SETTINGS)]) {
		assert.ok(output.includes(name), name);
	}
});

test("a bad command, option or setting is named in one line", async (t) => {
	const { dataDir } = await scratchHost(t, null);
	const inPackages = join(dataDir, "node_modules", "station-ops", "data");
	const nowhere = `postgres://ops:hunter2@127.0.0.1:${await freePort()}/ops`;

	await assertOneLine(["bakup"], {}, /no command "bakup"/);
	await assertOneLine(["restore", "--force"], {}, /--force/);
	await assertOneLine([], { PORT: "eighty" }, /PORT must be a whole number/);
	await assertOneLine([], { TLS_PROXY: "true" }, /TLS_PROXY needs PUBLIC_URL/);
	await assertOneLine([], { DATA_DIR: inPackages }, /DATA_DIR must be .* outside node_modules/);
	const output = await assertOneLine([], { DATABASE_URL: nowhere }, /database cannot be reached/);
	assert.doesNotMatch(output, /hunter2/);
	assert.equal(existsSync(inPackages), false);
});

test("a busy port is named in one line", async (t) => {
	const { variables } = await scratchHost(t);
	const other = createServer().listen(0, "127.0.0.1");
	await once(other, "listening");
	t.after(() => other.close());
	const PORT = String(other.address().port);
	await assertOneLine([], { ...variables, PORT }, new RegExp(`Port ${PORT} is already in use`));
});

test("a second server on one embedded database is refused, until the first dies", async (t) => {
	const host = await scratchHost(t, null);
	const first = await host.start();
	await assertOneLine([], host.variables, /already running/);
	await first.stop("SIGKILL");
	assert.equal((await fetch(`${(await host.start()).url}/health`)).status, 200);
});
