// Sends each commit to the sockets of this process, as far as each may see it.
import { DRIVERS, STAFF } from "../../rules/abilities.js";
import { audiencesOf, eventsOf } from "./frames.js";
import { viewerOf } from "./views.js";

// In the rush every driver would get a frame for every colleague. They can wait this long.
const GATHER_ANSWERS_MS = 150;

const endsAccess = ({ kind, before, after }) =>
	(kind === "sessions" && !after) ||
	(kind === "users" && before && (!after?.active || after.role !== before.role));

export function createHub(io) {
	const stations = new Map();

	function send(station, roles, changes) {
		for (const role of roles) {
			const listeners = [...station.listeners].filter(({ user }) => user.role === role);
			if (listeners.length === 0) continue;
			const roleViewer = viewerOf(listeners[0].user, station.organisation, Date.now());
			for (const audience of audiencesOf(roleViewer, listeners, changes)) {
				const sockets = io.local.to(audience.listeners.map(({ socket }) => socket.id));
				for (const [event, payload] of eventsOf(audience.frame)) sockets.emit(event, payload);
			}
		}
	}

	function sendGathered(station) {
		clearTimeout(station.timer);
		const { gathered } = station;
		Object.assign(station, { timer: null, gathered: [] });
		send(station, DRIVERS, gathered);
	}

	return {
		// A listener is { socket, user, sessionId }. It stays until its socket disconnects.
		add(listener) {
			const { orgId } = listener.user;
			if (!stations.has(orgId)) stations.set(orgId, { listeners: new Set(), gathered: [] });
			const { listeners } = stations.get(orgId);
			listeners.add(listener);
			listener.socket.on("disconnect", () => listeners.delete(listener));
		},

		listeners: () => [...stations.values()].flatMap(({ listeners }) => [...listeners]),

		listenersOf: (orgId) => [...(stations.get(orgId)?.listeners ?? [])],

		// A commit is { organisation: { id, epoch, timeZone }, firstVersion, lastVersion, changes }.
		deliver({ organisation, changes }) {
			const station = stations.get(organisation.id);
			if (!station) return;
			station.organisation = organisation;

			const ended = new Set(changes.filter(endsAccess).map(({ id }) => id));
			for (const { socket, user, sessionId } of ended.size > 0 ? station.listeners : []) {
				if (ended.has(user.id) || ended.has(sessionId)) socket.disconnect();
			}

			send(station, STAFF, changes);
			station.gathered = station.gathered.concat(changes);
			if (changes.some(({ kind }) => kind !== "rollCalls")) sendGathered(station);
			else station.timer ??= setTimeout(sendGathered, GATHER_ANSWERS_MS, station).unref();
		},
	};
}
