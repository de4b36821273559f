import { restore } from "../backup/restore.js";
import { COPY_DAYS } from "../config/safetyCopies.js";
import { OperatorError } from "../utils/operatorError.js";

export const command = {
	name: "restore",
	usage: "FILE [--overwrite]",
	summary: "Bring a backup back, to either database. Stop the server first",
	options: { overwrite: { type: "boolean" } },
	async run({ settings, positionals, values }) {
		if (positionals.length !== 1) throw new OperatorError("Name the one backup file to restore.");
		const { createdAt, photos, kept } = await restore(settings, positionals[0], values);
		console.log(`Restored the database and ${photos} photo files as they were at ${createdAt}.`);
		console.log("Access is as it was then too: disable again anyone who has left since.");
		if (kept) console.log(`What it replaced is kept for ${COPY_DAYS} days in ${kept}`);
	},
};
