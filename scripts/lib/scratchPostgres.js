import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import {
	chownSync,
	existsSync,
	mkdtempSync,
	readdirSync,
	realpathSync,
	rmSync,
	writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { freePort } from "./freePort.js";
import { findOnPath } from "./programs.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

// Debian keeps the server's programs off the PATH.
function programFolder() {
	const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
	const initdb =
		versions
			.sort((a, b) => b - a)
			.map((version) => path.join(DEBIAN_VERSIONS, version, "bin/initdb"))
			.find(existsSync) ?? findOnPath("initdb");
	if (!initdb) throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL first.");
	return path.dirname(realpathSync(initdb));
}

// PostgreSQL refuses to run as root.
function unprivilegedAccount() {
	if (process.getuid?.() !== 0) return null;
	const id = (flag) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
	return { uid: id("-u"), gid: id("-g") };
}

// A throwaway cluster on loopback, as durable as a real one so that benchmarks are fair.
export async function startScratchPostgres() {
	const programs = programFolder();
	const account = unprivilegedAccount();
	const port = await freePort();
	const password = randomUUID();
	const folder = mkdtempSync(path.join(tmpdir(), "station-ops-postgres-"));
	if (account) chownSync(folder, account.uid, account.gid);
	writeFileSync(path.join(folder, "password"), password);

	const call = (program, ...args) =>
		execFileSync(path.join(programs, program), ["--pgdata=cluster", ...args], {
			...account,
			cwd: folder,
			stdio: "pipe",
		});

	const settings = `-p ${port} -h 127.0.0.1 -k "" -c max_connections=300`;
	const start = () => call("pg_ctl", "--log=log", "--wait", "-o", settings, "start");
	// No orderly shutdown, as in a power cut.
	const crash = () => call("pg_ctl", "--mode=immediate", "stop");

	function stop() {
		process.off("exit", stop);
		if (existsSync(path.join(folder, "cluster/postmaster.pid"))) crash();
		rmSync(folder, { recursive: true, force: true });
	}
	process.on("exit", stop);

	call(
		"initdb",
		"-U",
		"postgres",
		"-A",
		"scram-sha-256",
		"--pwfile=password",
		"-E",
		"UTF8",
		"--no-sync",
	);
	start();
	return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, crash, stop };
}
