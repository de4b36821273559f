import { DataTypes } from "sequelize";
import { boolean, createRecordTable, idOf, integer, optional, text, unique } from "./builders.js";

export async function up(queryInterface) {
	const create = (...table) => createRecordTable(queryInterface, ...table);

	await create(
		"users",
		{
			email: text(),
			role: text(),
			employeeId: idOf("employees"),
			active: boolean(),
			passwordHash: text(),
			lastSeenAt: text(optional),
		},
		[["orgId"], unique("email"), unique("employeeId")],
	);
	await create(
		"sessions",
		{
			userId: idOf("users"),
			tokenHash: text(),
			device: text(),
			createdAt: text(),
			lastSeenAt: text(),
		},
		[["orgId", "userId"], unique("tokenHash")],
	);
	await create(
		"invites",
		{
			email: text(),
			role: text(),
			employeeId: idOf("employees"),
			issuedBy: text(),
			expiresAt: text(),
			usedAt: text(optional),
			codeHash: text(),
		},
		[["orgId", "expiresAt"], ["orgId", "employeeId"], ["orgId", "email"], unique("codeHash")],
	);
	await create(
		"resetCodes",
		{ userId: idOf("users"), issuedBy: text(optional), expiresAt: text(), codeHash: text() },
		[["orgId", "userId"], unique("codeHash")],
	);
	await create(
		"accessEvents",
		{
			at: text(),
			action: text(),
			employeeId: idOf("employees"),
			byEmployeeId: idOf("employees", optional),
			role: text(optional),
			fromRole: text(optional),
		},
		[
			["orgId", "at"],
			["orgId", "employeeId", "at"],
		],
	);

	await queryInterface.createTable("setupCodes", { codeHash: text({ primaryKey: true }) });
	// rate-limiter-flexible's own columns, in its order.
	await queryInterface.createTable("rateCounts", {
		key: text({ primaryKey: true }),
		points: integer(),
		expire: { type: DataTypes.BIGINT },
	});
}
