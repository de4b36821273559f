import { listFiles } from "./lib/files.js";
import { ROOT, runNode } from "./lib/run.js";

const FOLDERS = ["rules", "backend", "frontend/store", "scripts"];

// Node 20's test runner takes no globs.
const files = FOLDERS.flatMap((folder) => listFiles(ROOT, folder)).filter((file) =>
	file.endsWith(".test.js"),
);
runNode(["--test", "--test-reporter=spec", ...process.argv.slice(2), ...files]);
