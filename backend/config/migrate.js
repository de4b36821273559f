import { SequelizeStorage, Umzug } from "umzug";
import { loadFolder } from "../utils/loadFolder.js";

const MIGRATIONS = await loadFolder(new URL("../migrations/", import.meta.url), /^\d+-[\w-]+\.js$/);

export async function migrate({ sequelize }) {
	const umzug = new Umzug({
		migrations: MIGRATIONS.map(({ name, exports }) => ({
			name,
			up: () => exports.up(sequelize.getQueryInterface()),
		})),
		storage: new SequelizeStorage({ sequelize, tableName: "migrations" }),
		logger: undefined,
	});
	await umzug.up();
}
