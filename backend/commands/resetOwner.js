import { RESET_CODE_HOURS } from "../../rules/access.js";
import { withRecords } from "../config/records.js";
import { issueResetCode } from "../services/passwordResetService.js";
import { OperatorError } from "../utils/operatorError.js";

async function chooseOwner(database, email) {
	const sql = `SELECT id, "orgId", email FROM users WHERE role = 'owner' AND active ORDER BY email`;
	const owners = await database.query(sql, []);
	if (owners.length === 0) {
		throw new OperatorError("There is no organisation here. Check DATA_DIR or DATABASE_URL.");
	}
	const chosen = email ? owners.filter((owner) => owner.email === email) : owners;
	if (chosen.length === 1) return chosen[0];
	const emails = owners.map((owner) => owner.email).join(", ");
	const cause = email ? `${email} is not an active owner` : "There are several owners";
	throw new OperatorError(`${cause}. Give one of: ${emails}`);
}

export const command = {
	name: "reset-owner",
	summary: "Print a password reset code for an owner who is locked out",
	usage: "[EMAIL]",
	run: ({ settings, positionals: [email] }) =>
		withRecords(settings, async ({ database, queue }) => {
			const owner = await chooseOwner(database, email?.trim().toLowerCase());
			const { code } = await queue.write(owner.orgId, (station) => issueResetCode(station, owner));
			console.log(`Reset code for ${owner.email}: ${code}`);
			console.log(
				`On Sign in, choose "Reset code". It works once, within ${RESET_CODE_HOURS} hours.`,
			);
		}),
};
