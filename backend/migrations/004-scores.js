import { createRecordTable, decimal, idOf, integer, optional, text, unique } from "./builders.js";

export async function up(queryInterface) {
	const create = (...table) => createRecordTable(queryInterface, ...table);

	await create(
		"scorecards",
		{
			employeeId: idOf("employees"),
			weekStart: text(),
			tier: text(),
			overallScore: decimal(),
			packagesDelivered: integer(optional),
			deliveryCompletionRate: decimal(optional),
			dcrDefects: integer(optional),
			customerFeedbackScore: decimal(optional),
			safetyEvents: integer(optional),
			seatbeltRate: decimal(optional),
			speedingEvents: integer(optional),
			publishedAt: text(),
		},
		[unique("orgId", "employeeId", "weekStart"), ["orgId", "weekStart"]],
	);
	await create(
		"scorecardWeeks",
		{ weekStart: text(), count: integer(), averageScore: decimal(), platinumRate: decimal() },
		[unique("orgId", "weekStart")],
	);
	await create(
		"scoreTotals",
		{
			employeeId: idOf("employees"),
			weeks: integer(),
			scoreMillionths: decimal(),
			packageWeeks: integer(),
			packages: decimal(),
		},
		[unique("orgId", "employeeId")],
	);
	await create("leaderboards", {
		by: text(),
		span: text(),
		weekStart: text(optional),
		entries: text(),
	});

	const ofScorecard = () => ({ scorecardId: idOf("scorecards"), employeeId: idOf("employees") });
	await create(
		"disputes",
		{
			...ofScorecard(),
			weekStart: text(),
			metric: text(),
			reason: text(),
			note: text(),
			status: text(),
			openedAt: text(),
			deadline: text(),
			daysLeft: integer(),
		},
		[["orgId", "openedAt"], ["orgId", "status"], ["orgId", "employeeId"], ["scorecardId"]],
	);
	await create(
		"outreach",
		{
			...ofScorecard(),
			draft: text(),
			sentText: text(),
			sentAt: text(),
			sentBy: text(),
			messageId: text(),
		},
		[["orgId", "sentAt"], ["orgId", "employeeId"], ["scorecardId"]],
	);
}
