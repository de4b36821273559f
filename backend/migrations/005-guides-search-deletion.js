import { createRecordTable, idOf, optional, text } from "./builders.js";

export async function up(queryInterface) {
	const create = (...table) => createRecordTable(queryInterface, ...table);

	await queryInterface.addColumn("messages", "searchText", text({ defaultValue: "" }));
	await queryInterface.addIndex("messages", { fields: ["orgId", "sentAt"] });

	await create("guides", {
		title: text(),
		category: text(),
		bodyMarkdown: text(),
		updatedAt: text(),
	});
	await create(
		"deletionRequests",
		{
			// Not a reference: the request outlives the account.
			userId: text(optional),
			employeeId: idOf("employees"),
			requestedAt: text(),
			status: text(),
			completedAt: text(optional),
		},
		[["orgId", "requestedAt"]],
	);
}
