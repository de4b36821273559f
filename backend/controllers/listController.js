import { Op } from "sequelize";
import { z } from "zod";
import { id, text } from "../../rules/schemas/fields.js";
import { readStation } from "../sync/station.js";
import { grantsFor, presentAll, visibleTo } from "../sync/views.js";
import { MODELS } from "../models/index.js";
import { invalid } from "../utils/errors.js";
import { sendReusable } from "./reusedAnswers.js";

const LIMIT_ERROR = "Give a whole number from 1 to 1,000";

export const pageSchema = z.object({
	limit: z
		.string({ error: LIMIT_ERROR })
		.regex(/^([1-9]\d{0,2}|1000)$/, LIMIT_ERROR)
		.transform(Number)
		.optional(),
	after: z.string({ error: "Give the next of an earlier page" }).max(4000).optional(),
});

const cursorOf = (row, by) => Buffer.from(JSON.stringify([row[by], row.id])).toString("base64url");

function afterCursor(kind, { by, newestFirst }, cursor) {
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
		throw invalid("after", "Give the next of an earlier page");
	}
}

// One page of the rows that the actor may see, as { items, next }. `list` is a route's.
async function readPage(station, kind, list, { limit = 200, after, ...filters }) {
	const { actor, db } = station;
	const { by = "id", newestFirst, where = (given) => given } = list;
	const filter = Object.entries(filters).filter(([, value]) => value !== undefined);
	const conditions = [
		visibleTo(actor, kind),
		await where(Object.fromEntries(filter), station),
		after === undefined ? {} : afterCursor(kind, { by, newestFirst }, after),
	];
	const direction = newestFirst ? "DESC" : "ASC";
	const order = [...new Set([by, "id"])].map((column) => [column, direction]);
	const rows = await db[kind].find({ [Op.and]: conditions }, { order, limit: limit + 1 });
	const page = rows.slice(0, limit);
	const next = rows.length > limit ? cursorOf(page.at(-1), by) : null;
	return { items: presentAll(actor, kind, page), next };
}

export function answerList({ server, route, request, response, auth, input }) {
	const { kind, list } = route;
	const isPersonal = grantsFor(auth.role, kind).some(({ own }) => own);
	const audience = isPersonal ? auth.id : auth.role;
	const key = [
		auth.orgId,
		auth.epoch,
		auth.lastVersion,
		auth.settledOn,
		audience,
		request.url,
	].join();
	return sendReusable({ server, request, response }, key, () =>
		readStation(server.database, auth, (station) => readPage(station, kind, list, input)),
	);
}
