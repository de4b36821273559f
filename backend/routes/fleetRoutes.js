import { z } from "zod";
import { byId, timestamp } from "../../rules/schemas/fields.js";
import { vehicleSchema } from "../../rules/schemas/vans.js";
import { editVan, enrolVan } from "../services/fleetService.js";
import { holdersAt } from "../services/holdingService.js";
import { presentAll } from "../sync/views.js";
import { resource } from "./resource.js";

export const routes = [
	...resource({
		path: "/vehicles",
		kind: "vehicles",
		abilities: { read: "fleet.read", write: "fleet.edit" },
		schema: vehicleSchema,
		query: vehicleSchema.pick({ status: true }),
		list: { by: "sortKey" },
		create: enrolVan,
		edit: editVan,
	}),
	{
		method: "get",
		path: "/vehicles/:id/drivers",
		summary: "See who held a van at a given time",
		ability: "incidents.read",
		kind: "vanHoldings",
		params: byId,
		query: z.object({ at: timestamp().optional() }),
		read: async (station, input) => ({
			items: presentAll(station.actor, "vanHoldings", await holdersAt(station, input)),
			next: null,
		}),
	},
];
