import { open } from "node:fs/promises";

// Resolves once a file or a folder is on disk.
export async function flush(path) {
	const file = await open(path);
	await file.sync().finally(() => file.close());
}
