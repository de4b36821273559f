import { z } from "zod";
import { guideSchema } from "../../rules/schemas/guides.js";
import { addGuide, editGuide } from "../services/guideService.js";
import { resource } from "./resource.js";

export const routes = resource({
	path: "/guides",
	kind: "guides",
	abilities: { read: "guides.read", write: "guides.edit" },
	schema: guideSchema,
	query: z.object({ category: guideSchema.shape.category.optional() }),
	list: { by: "title" },
	create: addGuide,
	edit: editGuide,
	remove: true,
});
