import { constants, existsSync, statSync } from "node:fs";
import { copyFile, link, mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { withEngine } from "../config/database.js";
import { embeddedFile } from "../config/embeddedEngine.js";
import { migrate, migrationsNamed } from "../config/migrate.js";
import { requireData } from "../config/records.js";
import { photosIn } from "../photos/files.js";
import { OperatorError } from "../utils/operatorError.js";
import { listPhotos, packArchive, withStaging } from "./archive.js";
import { columnsByTable, copyTables } from "./copyTables.js";

const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size;

// Gives `to` each photo that it lacks. A photo never changes, so a hard link is as good as a copy.
export async function linkPhotos(from, to) {
	for (const name of await listPhotos(from)) {
		const [source, target] = [from, to].map((dataDir) => join(photosIn(dataDir), name));
		// A copy taken while the photo was still being written is short.
		if (sizeOf(target) >= (sizeOf(source) ?? 0)) continue;
		await mkdir(dirname(target), { recursive: true, mode: 0o700 });
		await link(source, target)
			.catch(() => copyFile(source, target, constants.COPYFILE_FICLONE))
			.catch((error) => {
				// The server may have erased it since it was listed.
				if (existsSync(source)) throw error;
			});
	}
}

// Writes the database, as it is at one moment, into `dataDir` as an embedded one.
export async function copyDatabase(engine, dataDir) {
	if (engine.isEmbedded) return engine.copyTo(embeddedFile(dataDir));
	if (!(await columnsByTable(engine)).has("migrations")) {
		throw new OperatorError("The database at DATABASE_URL holds no Station Ops data.");
	}
	const done = await engine.query("SELECT name FROM migrations");
	const migrations = migrationsNamed(done.map(({ name }) => name));
	return withEngine({ dataDir }, async (copy) => {
		await migrate(copy, { migrations });
		await copyTables(engine, copy);
	});
}

// Changes nothing in the database, so it is safe beside a running server. Gives the manifest.
export async function backUp(settings, file) {
	const { dataDir } = settings;
	requireData(settings);
	if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
	await mkdir(dirname(file), { recursive: true, mode: 0o700 });

	return withStaging(dataDir, async (staging) => {
		// Before the records, for photos erased meanwhile; after them, for photos added meanwhile.
		await linkPhotos(dataDir, staging);
		await withEngine(settings, (engine) => copyDatabase(engine, staging));
		await linkPhotos(dataDir, staging);
		return packArchive(staging, file);
	});
}
