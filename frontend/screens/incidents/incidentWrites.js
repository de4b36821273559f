import { toTimestamp } from "../../../rules/dates.js";
import { creating, patching, rowCreated } from "../../store/writes.js";

const PATH = "/incidents";
const SERVER_DEFAULTS = {
	photoUrls: [],
	status: "open",
	outcome: null,
	repairCost: null,
	claimReference: "",
	closedAt: null,
};

export const photosPathOf = (id) => `${PATH}/${id}/photos`;

const creationOf = (outbox, id) =>
	outbox.find(({ request }) => request?.path === PATH && request.body.id === id);

// Whatever follows an incident that is still on this device waits for it.
const followUp = (client, id, write) =>
	client.write({ ...write, after: creationOf(client.store.getState().outbox, id)?.id });

// `photo` is { photoId } from the shelf, or the { url } of one that the server has.
export const attachPhoto = (client, id, title, { photoId, url }) =>
	followUp(client, id, {
		label: `Add a photo: ${title}`,
		request: { method: "post", path: photosPathOf(id), body: url ? { photoUrl: url } : {} },
		...(photoId && { upload: { photoId, field: "photoUrl" } }),
	});

export const detachPhoto = (client, id, title, url) =>
	followUp(client, id, {
		label: `Remove a photo: ${title}`,
		request: { method: "delete", path: `${photosPathOf(id)}/${url.split("/").at(-1)}` },
	});

// The text goes by itself, so that no photo can hold it up or get it refused.
export function logIncident(client, values, title, photos) {
	client.write({
		...creating({
			label: `Log an incident: ${title}`,
			kind: "incidents",
			path: PATH,
			values,
			defaults: SERVER_DEFAULTS,
		}),
		showWhenFailed: true,
	});
	for (const photo of photos) attachPhoto(client, values.id, title, photo);
}

export const changeIncident = (client, id, label, changes) =>
	followUp(client, id, patching({ label, kind: "incidents", path: PATH, id, changes }));

export function addNote(client, id, title, text) {
	const note = {
		id: client.newId(),
		incidentId: id,
		kind: "note",
		at: toTimestamp(client.now()),
		byEmployeeId: client.store.getState().session.viewer.employeeId,
		text,
		changes: {},
	};
	followUp(client, id, {
		label: `Add a note: ${title}`,
		request: { method: "post", path: `${PATH}/${id}/notes`, body: { noteId: note.id, text } },
		effects: [rowCreated("incidentEvents", note)],
		showWhenFailed: true,
	});
}
