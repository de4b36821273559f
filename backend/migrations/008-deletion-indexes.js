// Few roll calls have a reason and few messages name someone, and a deletion reads them all.
import { Op } from "sequelize";

export async function up(queryInterface) {
	await queryInterface.addIndex("rollCalls", {
		name: "roll_calls_with_reason",
		fields: ["orgId", "employeeId"],
		where: { reason: { [Op.ne]: null } },
	});
	await queryInterface.addIndex("messages", {
		name: "messages_with_mentions",
		fields: ["orgId"],
		where: { mentions: { [Op.ne]: "[]" } },
	});
}
