import { z } from "zod";
import { text } from "../../rules/schemas/fields.js";
import { QUERY_LENGTH } from "../../rules/search.js";
import { search } from "../services/searchService.js";

export const routes = [
	{
		method: "get",
		path: "/search",
		summary: "Search drivers, scorecards, vehicles and messages",
		ability: "search.use",
		query: z.object({ q: text(QUERY_LENGTH, "Give the words to look for") }),
		read: search,
	},
];
