import { createRecordTable, decimal, idOf, integer, optional, text, unique } from "./builders.js";

export async function up(queryInterface) {
	const create = (...table) => createRecordTable(queryInterface, ...table);

	await create("media", { uploadedBy: text(), createdAt: text(), state: text() }, [
		["orgId", "uploadedBy"],
		["state", "createdAt"],
	]);
	await create(
		"incidents",
		{
			vehicleId: idOf("vehicles"),
			employeeId: idOf("employees", optional),
			occurredAt: text(),
			type: text(),
			severity: text(),
			description: text(),
			damageAreas: text(),
			photoUrls: text(),
			status: text(),
			outcome: text(optional),
			repairCost: decimal(optional),
			claimReference: text(),
			closedAt: text(optional),
		},
		[
			["orgId", "occurredAt"],
			["orgId", "status", "occurredAt"],
			["orgId", "vehicleId", "occurredAt"],
			["orgId", "employeeId", "occurredAt"],
		],
	);
	await create(
		"incidentEvents",
		{
			incidentId: idOf("incidents"),
			step: integer(),
			kind: text(),
			at: text(),
			byEmployeeId: idOf("employees", optional),
			text: text(),
			photoUrl: text(optional),
			changes: text(),
		},
		[["orgId", "at"], unique("orgId", "incidentId", "step")],
	);
}
