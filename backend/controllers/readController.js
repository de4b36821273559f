import { snapshotTag, takeSnapshot } from "../sync/snapshot.js";
import { readStation } from "../sync/station.js";
import { viewerOf } from "../sync/views.js";

export async function answerRead({ server, route, response, auth, input }) {
	response.json(await readStation(server.database, auth, (station) => route.read(station, input)));
}

export async function answerSnapshot({ server, request, response, auth }) {
	const unchanged = snapshotTag(viewerOf(auth, auth, Date.now()), auth.lastVersion);
	// A proxy that compresses marks the tag as weak.
	if (request.headers["if-none-match"]?.replace(/^W\//, "") === unchanged) {
		response.status(304).set("ETag", unchanged).end();
		return;
	}
	const snapshot = await readStation(server.database, auth, async (station) => {
		response.set("ETag", snapshotTag(station.actor, station.organisation.lastVersion));
		return takeSnapshot(station);
	});
	response.json(snapshot);
}
