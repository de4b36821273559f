import { boolean, createRecordTable, idOf, text } from "./builders.js";

export async function up(queryInterface) {
	const create = (...table) => createRecordTable(queryInterface, ...table);

	await create("postings", { title: text(), description: text(), open: boolean() });
	await create(
		"applications",
		{
			postingId: idOf("postings"),
			name: text(),
			contact: text(),
			stage: text(),
			appliedAt: text(),
		},
		[
			["orgId", "appliedAt"],
			["orgId", "postingId", "appliedAt"],
		],
	);
}
