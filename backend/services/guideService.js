import { GUIDE_TOO_LARGE, isTooLarge } from "../../rules/schemas/guides.js";
import { tooLarge } from "../utils/errors.js";

function stamped({ timestamp }, values) {
	if (isTooLarge(values.bodyMarkdown ?? "")) throw tooLarge(GUIDE_TOO_LARGE);
	return { ...values, updatedAt: timestamp };
}

export const addGuide = (station, values) => station.db.guides.insert(stamped(station, values));

export async function editGuide(station, { id, ...changes }) {
	const { guides } = station.db;
	return guides.update(await guides.require(id), stamped(station, changes));
}
