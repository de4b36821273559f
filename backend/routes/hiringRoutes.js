import { applicationSchema, postingSchema } from "../../rules/schemas/hiring.js";
import { addApplication, editApplication } from "../services/hiringService.js";
import { resource } from "./resource.js";

const abilities = { read: "hiring.edit", write: "hiring.edit" };

export const routes = [
	...resource({
		path: "/postings",
		kind: "postings",
		abilities,
		schema: postingSchema,
		list: { by: "title" },
	}),
	...resource({
		path: "/applications",
		kind: "applications",
		abilities,
		schema: applicationSchema,
		query: applicationSchema.pick({ postingId: true, stage: true }).partial(),
		list: { by: "appliedAt", newestFirst: true },
		create: addApplication,
		edit: editApplication,
		// An applicant has no account to ask for deletion from, so a manager removes them.
		remove: true,
	}),
];
