import bcrypt from "bcrypt";
import { BCRYPT_BYTES } from "../../rules/schemas/access.js";
import { invalid } from "../utils/errors.js";

const COST = 10;
// Well formed, so that checking against it costs the same as against a real hash.
const NO_ONES_HASH = bcrypt.genSaltSync(COST) + ".".repeat(31);

const RUNS = ["01234567890", "09876543210", "abcdefghijklmnopqrstuvwxyz"];
const REPEATED = /^(.{1,4})\1+$/s;

let commonPasswords;

async function loadCommonPasswords() {
	const { dictionary } = (await import("@zxcvbn-ts/language-common")).default;
	return new Set(dictionary.passwords);
}

async function isCommon(password) {
	const folded = password.toLowerCase();
	if (REPEATED.test(folded) || RUNS.some((run) => run.includes(folded))) return true;
	return (await (commonPasswords ??= loadCommonPasswords())).has(folded);
}

const hashPassword = (password) => bcrypt.hash(password, COST);

export async function hashNewPassword(password) {
	if (await isCommon(password)) {
		throw invalid("password", "That password is too common. Try a few unrelated words");
	}
	return hashPassword(password);
}

// With no hash it does the same work and says no, so that time does not tell who has an account.
export const matchesHash = async (password, hash = NO_ONES_HASH) =>
	(await bcrypt.compare(password, hash)) && Buffer.byteLength(password) <= BCRYPT_BYTES;
