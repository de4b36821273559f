import { Sequelize } from "sequelize";

export function openPostgresEngine({ databaseUrl }) {
	const sequelize = new Sequelize(databaseUrl, { logging: false, pool: { max: 10 } });
	const pool = sequelize.connectionManager;
	const statementNames = new Map();

	// SQL that comes with a list of values repeats, so each connection prepares it once.
	const runOn = (connection) => async (text, values) => {
		if (values && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
		return (await connection.query({ name: statementNames.get(text), text, values })).rows;
	};

	async function withConnection(work) {
		const connection = await pool.getConnection();
		try {
			return await work(runOn(connection));
		} finally {
			pool.releaseConnection(connection);
		}
	}

	const transact = (begin) => (work) =>
		withConnection(async (run) => {
			await run(begin);
			try {
				const result = await work(run);
				await run("COMMIT");
				return result;
			} catch (error) {
				// A lost connection has rolled back by itself.
				await run("ROLLBACK").catch(() => {});
				throw error;
			}
		});

	return {
		sequelize,
		isEmbedded: false,
		query: (sql, values) => withConnection((run) => run(sql, values)),
		read: transact("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY"),
		write: transact("BEGIN"),
		lock: (run, name) => run("SELECT pg_advisory_xact_lock(hashtext($1))", [name]),
		close: () => sequelize.close(),
	};
}
