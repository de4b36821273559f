import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

async function administer(url, sql) {
	const client = new pg.Client(url);
	await client.connect();
	await client.query(sql).finally(() => client.end());
}

// An empty data folder, and an empty PostgreSQL database when `postgresUrl` is given.
// `variables` are the settings that point a server at them.
export async function makeScratch(postgresUrl = process.env.TEST_DATABASE_URL) {
	const variables = { DATA_DIR: await mkdtemp(join(tmpdir(), "station-ops-")) };
	const name = `scratch_${randomUUID().replaceAll("-", "")}`;
	if (postgresUrl) {
		await administer(postgresUrl, `CREATE DATABASE ${name}`);
		variables.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
	}
	return {
		variables,
		async remove() {
			await rm(variables.DATA_DIR, { recursive: true, force: true });
			if (postgresUrl) await administer(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
		},
	};
}
