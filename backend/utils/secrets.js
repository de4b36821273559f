import { createHash, randomBytes, randomInt } from "node:crypto";

// No 0, O, 1, I or L, which are confused when read aloud or copied from a slip.
const CODE_LETTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const hashOf = (secret) => createHash("sha256").update(secret).digest("base64url");

export const newToken = () => randomBytes(32).toString("base64url");

// Twelve characters, about 59 bits: K7QM-2XWD-9HRT.
export function newCode() {
	const group = () =>
		Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join("");
	return [group(), group(), group()].join("-");
}

export const hashOfCode = (code) => hashOf(code.replace(/[\s\p{Pd}]/gu, "").toUpperCase());
