import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

// Sorted paths of the files under a folder, relative to `root` and with forward slashes.
export function listFiles(root, folder, skip = () => false) {
	if (!existsSync(path.join(root, folder))) return [];
	return readdirSync(path.join(root, folder), { withFileTypes: true })
		.flatMap((entry) => {
			const relative = path.posix.join(folder, entry.name);
			if (entry.name === "node_modules" || skip(relative)) return [];
			return entry.isDirectory() ? listFiles(root, relative, skip) : [relative];
		})
		.sort();
}
