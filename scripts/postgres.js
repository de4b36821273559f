// Runs a command with TEST_DATABASE_URL set to a scratch PostgreSQL cluster, and removes the
// cluster afterwards. With no command, it prints the address and waits for Ctrl+C.
import { run } from "./lib/run.js";
import { startScratchPostgres } from "./lib/scratchPostgres.js";

// An orderly exit is what removes the cluster.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));

const { url } = await startScratchPostgres();
const [command, ...args] = process.argv.slice(2);
if (command) {
	run(command, args, { env: { TEST_DATABASE_URL: url } });
} else {
	console.log(`TEST_DATABASE_URL=${url}\nPress Ctrl+C to stop and remove it.`);
	setInterval(() => {}, 60_000);
}
