// So that a stranger cannot claim a new server, its first organisation needs a code that only
// someone who sees the server's output has. Each process prints its own, and all of them work.
import { hashOfCode, newCode } from "../utils/secrets.js";

const hasOrganisation = async (run) =>
	(await run("SELECT id FROM organisations LIMIT 1", [])).length > 0;

// Gives the code to print, or null once the server has an organisation.
export const issueSetupCode = (database) =>
	database.write(async (run) => {
		await database.lock(run, "organisations");
		if (await hasOrganisation(run)) return null;
		const code = newCode();
		await run(`INSERT INTO "setupCodes" ("codeHash") VALUES ($1)`, [hashOfCode(code)]);
		return code;
	});

export const isSetupCode = async (run, code) =>
	(await run(`SELECT 1 FROM "setupCodes" WHERE "codeHash" = $1`, [hashOfCode(code)])).length > 0;

export const cancelSetupCodes = (run) => run(`DELETE FROM "setupCodes"`, []);

export async function describeEntrance({ openSignup, publicUrl }, run, caller) {
	const isClaimed = await hasOrganisation(run);
	return {
		hasOrganisation: isClaimed,
		canCreate: openSignup || !isClaimed,
		needsSetupCode: !isClaimed && !(caller.isAtServer && !publicUrl),
		publicUrl: publicUrl ?? null,
	};
}
