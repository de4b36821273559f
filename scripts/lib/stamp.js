import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { listFiles } from "./files.js";

const SOURCE_FOLDERS = ["frontend", "rules", "scripts/web"];
const NOT_SOURCE = /^frontend\/(dist|android|ios|jest\.config\.cjs)$|\/testing$|\/\.|\.test\.js$/;

// A hash of everything that shapes the web build.
export function sourceStamp(root, settings) {
	const files = SOURCE_FOLDERS.flatMap((folder) =>
		listFiles(root, folder, (file) => NOT_SOURCE.test(file)),
	);
	const hash = createHash("sha256").update(JSON.stringify(settings));
	for (const file of [...files, "package-lock.json"]) {
		hash.update(`\0${file}\0`).update(readFileSync(path.join(root, file)));
	}
	return hash.digest("hex");
}
