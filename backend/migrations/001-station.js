import {
	boolean,
	createRecordTable,
	decimal,
	idOf,
	integer,
	optional,
	text,
	unique,
} from "./builders.js";

export async function up(queryInterface) {
	const create = (...table) => createRecordTable(queryInterface, ...table);

	await create(
		"organisations",
		{
			name: text(),
			timeZone: text(),
			weekStartsOn: integer(),
			dispatchersOverride: boolean(),
			createdAt: text(),
			epoch: text(),
			lastVersion: integer(),
			settledOn: text(optional),
		},
		[],
	);
	await create(
		"employees",
		{
			fullName: text(),
			phone: text(),
			email: text(optional),
			role: text(),
			status: text(),
			hireDate: text(optional),
			transporterId: text(optional),
			notes: text(),
		},
		[unique("orgId", "transporterId")],
	);
	await create("shiftTypes", {
		name: text(),
		start: text(),
		end: text(),
		needsVan: boolean(),
		isReserve: boolean(),
		position: integer(),
	});
	await create(
		"vehicles",
		{
			name: text(),
			plate: text(),
			vin: text(),
			type: text(),
			status: text(),
			statusReason: text(),
			createdAt: text(),
			sortKey: text(),
		},
		[["orgId", "sortKey"]],
	);
	await create(
		"vehicleStatusChanges",
		{
			vehicleId: idOf("vehicles"),
			from: text(optional),
			to: text(),
			reason: text(),
			at: text(),
			byEmployeeId: idOf("employees", optional),
		},
		[
			["orgId", "at"],
			["orgId", "vehicleId", "at"],
		],
	);

	const day = () => ({ date: text(), employeeId: idOf("employees") });
	const onePerDay = () => [unique("orgId", "date", "employeeId"), ["orgId", "employeeId", "date"]];
	await create(
		"scheduleEntries",
		{ ...day(), shiftTypeId: idOf("shiftTypes"), start: text(), end: text() },
		[...onePerDay(), ["orgId", "shiftTypeId", "date"]],
	);
	await create(
		"rollCalls",
		{
			...day(),
			status: text(),
			respondedAt: text(optional),
			arrivedLate: boolean(),
			reason: text(optional),
			overrideBy: text(optional),
			overrideAt: text(optional),
			shiftChangedAt: text(optional),
			freedVehicleId: text(optional),
			coveredBy: text(optional),
		},
		[
			...onePerDay(),
			{ name: "roll_calls_pending", fields: ["date"], where: { status: "pending" } },
		],
	);
	await create("vanAssignments", { ...day(), vehicleId: idOf("vehicles") }, [
		...onePerDay(),
		unique("orgId", "date", "vehicleId"),
	]);
	await create(
		"vanHoldings",
		{
			...day(),
			vehicleId: idOf("vehicles"),
			heldFrom: text(),
			heldUntil: text(),
			assignedAt: text(),
			assignedBy: text(optional),
			releasedAt: text(optional),
			releasedBy: text(optional),
			releaseReason: text(optional),
		},
		[
			["orgId", "date", "employeeId"],
			["orgId", "vehicleId", "heldFrom"],
		],
	);
	await create("usualVans", { employeeId: idOf("employees"), habit: text() });

	await create("threads", { kind: text(), date: text(optional), memberIds: text() }, [
		["orgId", "kind", "date"],
	]);
	await create(
		"messages",
		{
			threadId: idOf("threads"),
			senderId: text(optional),
			text: text(),
			photoUrl: text(optional),
			sentAt: text(),
			clientId: text(),
			threadKind: text(),
			memberIds: text(),
			mentions: text(),
		},
		[
			["orgId", "threadId", "sentAt"],
			["orgId", "threadKind", "sentAt"],
			["orgId", "photoUrl"],
		],
	);
	await create("dashboards", {
		date: text(),
		activeDrivers: integer(optional),
		scheduledToday: integer(optional),
		averageScore: decimal(optional),
		platinumRate: decimal(optional),
	});

	await queryInterface.createTable("receipts", {
		id: text({ primaryKey: true }),
		createdAt: text(),
		outcome: text(),
	});
}
