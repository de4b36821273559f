import { z } from "zod";
import { id, oneOf } from "../../rules/schemas/fields.js";
import { completeRequest, recordRequest, withdrawRequest } from "../services/deletionService.js";
import { resource } from "./resource.js";

export const routes = resource({
	path: "/deletion-requests",
	kind: "deletionRequests",
	abilities: { read: "deletion.request", write: "deletion.request" },
	schema: z.object({ userId: id(), employeeId: id() }).partial(),
	editSchema: z.object({ status: oneOf(["done"], "Give done to complete the request") }),
	query: z.object({ status: oneOf(["pending", "done"]).optional() }),
	list: { by: "requestedAt", newestFirst: true },
	create: recordRequest,
	edit: completeRequest,
	remove: withdrawRequest,
}).map((route) =>
	route.method === "patch"
		? { ...route, ability: "deletion.complete", summary: "Complete a deletion request" }
		: route,
);
