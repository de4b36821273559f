import { boolean, createRecordTable, idOf, optional, text, unique } from "./builders.js";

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
		},
		[["orgId"], unique("email"), unique("employeeId")],
	);
	await create(
		"sessions",
		{ userId: idOf("users"), tokenHash: text(), createdAt: text(), lastSeenAt: text() },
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
		[["orgId", "expiresAt"], unique("codeHash")],
	);
}
