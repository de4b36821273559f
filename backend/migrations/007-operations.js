export async function up(queryInterface) {
	await queryInterface.addIndex("receipts", { fields: ["createdAt"] });

	if (queryInterface.sequelize.getDialect() === "postgres") {
		// Commits too large for a NOTIFY wait here for a minute. Socket.IO's adapter names the columns.
		await queryInterface.sequelize.query(
			`CREATE UNLOGGED TABLE relayed (
				id bigserial PRIMARY KEY, created_at timestamptz DEFAULT now(), payload bytea)`,
		);
	}
}
