import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

export const PHOTO_SIZES = ["full", "thumb"];

const folderIn = (dataDir) => join(dataDir, "photos");

const fileOf = (dataDir, id, size) =>
	join(folderIn(dataDir), size === "full" ? `${id}.jpg` : `${id}.${size}.jpg`);

// A new file's name is safe only once its folder is synced too. Windows cannot sync a folder.
async function syncFolder(path) {
	if (process.platform === "win32") return;
	const folder = await open(path);
	await folder.sync().finally(() => folder.close());
}

// Resolves once both sizes are on disk.
export async function writePhoto(dataDir, id, developed) {
	const isNewFolder = await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
	if (isNewFolder) await syncFolder(dataDir);
	for (const size of PHOTO_SIZES) {
		const file = await open(fileOf(dataDir, id, size), "wx", 0o600);
		await writeFile(file, developed[size])
			.then(() => file.sync())
			.finally(() => file.close());
	}
	await syncFolder(folderIn(dataDir));
}

// Gives null when the file is gone.
export const readPhoto = (dataDir, id, size) =>
	readFile(fileOf(dataDir, id, size)).catch((error) =>
		error.code === "ENOENT" ? null : Promise.reject(error),
	);

export async function removePhoto(dataDir, id) {
	for (const size of PHOTO_SIZES) await rm(fileOf(dataDir, id, size), { force: true });
}
