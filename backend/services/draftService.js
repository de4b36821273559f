import { Refusal } from "../utils/errors.js";
import { composeDraft } from "./draftComposer.js";
import { askModel } from "./draftModel.js";

export async function draftCoaching({ settings, log }, facts) {
	const { draftModelUrl: url, draftModelName: name } = settings;
	if (!url) return { text: composeDraft(facts), source: "composer" };
	try {
		return { text: await askModel({ url, name }, facts), source: "model" };
	} catch (err) {
		log.warn({ err }, "The model server gave no draft");
		throw new Refusal(503, "draftUnavailable", "Draft unavailable. Write the message yourself.");
	}
}
