import { Op } from "sequelize";
import { z } from "zod";
import { addDays, instantOf, toTimestamp } from "../../rules/dates.js";
import { byId, id, photoUrl } from "../../rules/schemas/fields.js";
import {
	incidentFiltersSchema,
	incidentSchema,
	noteSchema,
} from "../../rules/schemas/incidents.js";
import {
	addNote,
	attachPhoto,
	detachPhoto,
	editIncident,
	logIncident,
} from "../services/incidentService.js";
import { resource } from "./resource.js";

function filtered({ from, to, ...fields }, { zone }) {
	if (!from && !to) return fields;
	const startOf = (date) => toTimestamp(instantOf(date, "00:00", zone));
	const occurredAt = {
		...(from && { [Op.gte]: startOf(from) }),
		...(to && { [Op.lt]: startOf(addDays(to, 1)) }),
	};
	return { ...fields, occurredAt };
}

const followUp = { ability: "incidents.edit", kind: "incidents", params: byId };

export const routes = [
	...resource({
		path: "/incidents",
		kind: "incidents",
		abilities: { read: "incidents.read", write: "incidents.edit" },
		schema: incidentSchema,
		query: incidentFiltersSchema,
		list: { by: "occurredAt", newestFirst: true, where: filtered },
		create: logIncident,
		edit: editIncident,
	}),
	{
		method: "get",
		path: "/incidents/:id/events",
		summary: "Read an incident's timeline",
		ability: "incidents.read",
		kind: "incidentEvents",
		params: byId,
		list: {
			by: "step",
			where: async (input, { db }) => ({ incidentId: (await db.incidents.require(input.id)).id }),
		},
	},
	{
		...followUp,
		method: "post",
		path: "/incidents/:id/notes",
		summary: "Add a note to an incident",
		kind: "incidentEvents",
		body: noteSchema.extend({ noteId: id().optional() }),
		status: 201,
		write: addNote,
	},
	{
		...followUp,
		method: "post",
		path: "/incidents/:id/photos",
		summary: "Attach a photo to an incident",
		body: z.object({ photoUrl: photoUrl() }),
		write: attachPhoto,
	},
	{
		...followUp,
		method: "delete",
		path: "/incidents/:id/photos/:photoId",
		summary: "Take a photo off an incident",
		params: byId.extend({ photoId: id() }),
		write: detachPhoto,
	},
];
