import { defineModels } from "../models/index.js";
import { openEmbeddedEngine } from "./embeddedEngine.js";
import { migrate } from "./migrate.js";
import { openPostgresEngine } from "./postgresEngine.js";

// Both engines give the same things:
//   query(sql, values)  one read, outside any transaction
//   read(work)          work(run) sees the database at one moment
//   write(work)         work(run) commits or not as a whole
//   lock(run, name)     inside a write, waits for others that hold the same name
export async function openDatabase(settings) {
	const engine = settings.databaseUrl ? openPostgresEngine(settings) : openEmbeddedEngine(settings);
	try {
		await migrate(engine);
	} catch (error) {
		await engine.close();
		throw error;
	}
	return { ...engine, ...defineModels(engine.sequelize) };
}
