import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const FRONTEND = path.join(ROOT, "frontend");

export const EXPO_CLI = path.join(ROOT, "node_modules/expo/bin/cli");
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

// Runs a command on this terminal. If it fails, so does the calling script.
export function run(command, args, { cwd = ROOT, env, shell } = {}) {
	const { status, error } = spawnSync(command, args, {
		cwd,
		shell,
		env: { ...process.env, ...env },
		stdio: "inherit",
	});
	if (error) throw error;
	if (status !== 0) process.exit(status ?? 1);
}

export const runNode = (args, options) => run(process.execPath, args, options);

export const runExpo = (args, env) =>
	runNode([EXPO_CLI, ...args], { cwd: FRONTEND, env: { ...EXPO_ENV, ...env } });
