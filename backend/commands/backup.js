import { statSync } from "node:fs";
import { join, resolve } from "node:path";
import { toTimestamp } from "../../rules/dates.js";
import { backUp } from "../backup/backUp.js";
import { OperatorError } from "../utils/operatorError.js";

const datedName = () =>
	`station-ops-${toTimestamp(Date.now()).slice(0, 19).replaceAll(":", "")}Z.tar.gz`;

const isFolder = (path) =>
	path.endsWith("/") || statSync(path, { throwIfNoEntry: false })?.isDirectory();

export const command = {
	name: "backup",
	usage: "[FILE or FOLDER]",
	summary: "Write the database and the photos to one file. The server may be running",
	async run({ settings, positionals: [target = ".", ...extra] }) {
		if (extra.length > 0) throw new OperatorError("Name one file or folder for the backup.");
		const file = resolve(isFolder(target) ? join(target, datedName()) : target);
		const { photos } = await backUp(settings, file);
		console.log(`Backed up the database and ${photos} photo files to ${file}`);
	},
};
