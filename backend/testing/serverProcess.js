// The station-ops command in a process of its own, with its clock running on from EVENING.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { eventually, EVENING } from "./testServer.js";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));
// This also ends the process when the test that started it dies.
const CLOCK = new URL("../../e2e/support/serverClock.js", import.meta.url).href;
const SHIFT = { offset: Date.parse(EVENING) - Date.now(), move: 0 };

// It inherits no settings, so a developer's DATABASE_URL cannot point a test at real data.
function launch(args, variables, { cli = CLI, cwd } = {}) {
	const child = spawn(process.execPath, ["--import", CLOCK, cli, ...args], {
		cwd,
		env: { PORT: "0", TEST_CLOCK_SHIFT: JSON.stringify(SHIFT), ...variables },
		stdio: ["ignore", "pipe", "pipe", "ipc"],
	});
	const running = {
		pid: child.pid,
		output: "",
		isOver: false,
		// Gives { status, output }.
		ended: once(child, "close").then(([status]) => {
			running.isOver = true;
			return { status, output: running.output };
		}),
		stop(signal = "SIGKILL") {
			child.kill(signal);
			return running.ended;
		},
	};
	for (const stream of [child.stdout, child.stderr]) {
		stream.setEncoding("utf8").on("data", (text) => (running.output += text));
	}
	return running;
}

export const runCommand = (...details) => launch(...details).ended;

export async function launchServer(variables, options) {
	const server = launch([], variables, options);
	const address = () => /ready at (\S+)\/app\//.exec(server.output)?.[1];
	await eventually(() => address() || server.isOver, "the server starts");
	if (server.isOver) throw new Error(`The server did not start:\n${server.output}`);
	return Object.assign(server, { url: address() });
}
