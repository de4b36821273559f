import { readdirSync } from "node:fs";

// Imports each file of a folder whose name matches, in name order. Gives [{ name, exports }].
export function loadFolder(folder, pattern) {
	const names = readdirSync(folder).filter((name) => pattern.test(name));
	return Promise.all(
		names.sort().map(async (name) => ({ name, exports: await import(new URL(name, folder)) })),
	);
}
