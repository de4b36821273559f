import { DAY } from "../../rules/dates.js";
import { OUTBOX_PREFIX } from "../store/outboxStorage.js";

const KEY = "stationOps.strayPhotos";
// A form that is still open in another tab may yet save its photos.
const GRACE = 7 * DAY;

// Removes photos that were picked for a form which the app never came back to.
export async function sweepStrayPhotos({ storage, photoShelf }, now = Date.now()) {
	const shelved = await photoShelf.ids();
	if (shelved.length === 0) return storage.removeItem(KEY);

	// Every account's outbox counts, and so does an entry that is too damaged to parse.
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(OUTBOX_PREFIX));
	const unsent = (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
	const noticed = JSON.parse(await storage.getItem(KEY)) ?? {};
	const waiting = {};
	for (const id of shelved.filter((each) => !unsent.includes(each))) {
		const since = noticed[id] ?? now;
		if (now - since < GRACE) waiting[id] = since;
		else await photoShelf.discard(id);
	}
	return storage.setItem(KEY, JSON.stringify(waiting));
}
