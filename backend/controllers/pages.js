// What ?limit= and ?after= mean.
import { Op } from "sequelize";
import { z } from "zod";
import { id, text } from "../../rules/schemas/fields.js";
import { MODELS } from "../models/index.js";
import { invalid } from "../utils/errors.js";

const LIMIT_ERROR = "Give a whole number from 1 to 1,000";
const CURSOR_ERROR = "Give the next of an earlier page";

export const pageSchema = z.object({
	limit: z
		.string({ error: LIMIT_ERROR })
		.regex(/^([1-9]\d{0,2}|1000)$/, LIMIT_ERROR)
		.transform(Number)
		.prefault("200"),
	after: z.string({ error: CURSOR_ERROR }).max(4000).optional(),
});

export const cursorOf = (row, by) =>
	Buffer.from(JSON.stringify([row[by], row.id])).toString("base64url");

export function afterCursor(kind, { by, newestFirst }, cursor) {
	const isText = MODELS[kind].attributes[by].type.key === "TEXT";
	const position = z.tuple([isText ? text(2000) : z.int32(), id()]);
	try {
		const parts = JSON.parse(Buffer.from(cursor, "base64url"));
		position.parse(parts);
		const [beyond, reached] = newestFirst ? [Op.lt, Op.lte] : [Op.gt, Op.gte];
		return {
			[Op.and]: [
				{ [by]: { [reached]: parts[0] } },
				{ [Op.or]: [{ [by]: { [beyond]: parts[0] } }, { id: { [beyond]: parts[1] } }] },
			],
		};
	} catch {
		throw invalid("after", CURSOR_ERROR);
	}
}

// For a list that is worked out whole. Its cursor is a count.
export function pageOf(items, { limit, after = "0" }) {
	if (!/^\d{1,9}$/.test(after)) throw invalid("after", CURSOR_ERROR);
	const end = Number(after) + limit;
	return { items: items.slice(Number(after), end), next: end < items.length ? String(end) : null };
}
