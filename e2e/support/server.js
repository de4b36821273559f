import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { freePort } from "../../scripts/lib/freePort.js";
import { ROOT } from "../../scripts/lib/run.js";

const CLOCK_PRELOAD = new URL("serverClock.js", import.meta.url).href;
const START_LIMIT_MS = 60_000;

// The real server in a process of its own. It inherits no settings, so a developer's
// DATABASE_URL can never point a test at real data.
export async function createServer({ clock, env, args }) {
	const port = await freePort();
	const url = `http://127.0.0.1:${port}`;
	const dataDir = await mkdtemp(path.join(tmpdir(), "station-ops-e2e-"));
	let child = null;
	let output = "";

	const isRunning = () => child !== null && child.exitCode === null && child.signalCode === null;
	const isHealthy = () =>
		fetch(`${url}/health`).then(
			(response) => response.ok,
			() => false,
		);

	async function start() {
		child = spawn(process.execPath, ["--import", CLOCK_PRELOAD, "backend/cli.js", ...args], {
			cwd: ROOT,
			env: {
				PATH: process.env.PATH,
				PORT: String(port),
				DATA_DIR: dataDir,
				TEST_CLOCK_SHIFT: JSON.stringify(clock.shift()),
				...env,
			},
			stdio: ["ignore", "pipe", "pipe", "ipc"],
		});
		for (const stream of [child.stdout, child.stderr]) {
			stream.setEncoding("utf8").on("data", (text) => (output += text));
		}
		const deadline = Date.now() + START_LIMIT_MS;
		while (!(await isHealthy())) {
			if (!isRunning() || Date.now() > deadline) {
				throw new Error(`The server did not start:\n${output}`);
			}
			await sleep(50);
		}
	}

	async function stop(signal = "SIGKILL") {
		if (!isRunning()) return;
		child.kill(signal);
		await once(child, "exit");
	}

	clock.onMove(async (shift) => {
		if (!isRunning()) return;
		child.send(shift);
		await once(child, "message");
	});

	return {
		url,
		dataDir,
		output: () => output,
		pid: () => child.pid,
		start,
		stop,
		async restart() {
			await stop();
			await start();
		},
		async remove() {
			await stop();
			await rm(dataDir, { recursive: true, force: true });
		},
	};
}
