import { existsSync } from "node:fs";
import path from "node:path";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

export const findOnPath = (name, env = process.env) =>
	(env.PATH ?? "")
		.split(path.delimiter)
		.map((folder) => path.resolve(folder, name))
		.find(existsSync);

// Undefined means that the machine has none, and Playwright's own copy is used.
export function findChromium(env = process.env) {
	const chosen = env.CHROMIUM_PATH;
	if (chosen && !existsSync(chosen)) {
		throw new Error(`CHROMIUM_PATH is ${chosen}, but there is no such file.`);
	}
	return chosen || CHROMIUM_NAMES.map((name) => findOnPath(name, env)).find(Boolean);
}
