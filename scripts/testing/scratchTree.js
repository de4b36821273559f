import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

// A folder that lasts for one test.
export function scratchTree(t) {
	const root = mkdtempSync(path.join(tmpdir(), "station-ops-tree-"));
	t.after(() => rmSync(root, { recursive: true }));
	function write(name, text = "") {
		const file = path.join(root, name);
		mkdirSync(path.dirname(file), { recursive: true });
		writeFileSync(file, text);
		return file;
	}
	return { root, write };
}
