import { z } from "zod";
import { oneOf, requiredText } from "./fields.js";

const GUIDE_CATEGORIES = ["delivery", "safety", "other"];

export const GUIDE_TOO_LARGE = "The guide is over the limit of 200 KB. Split it in two.";

export const isTooLarge = (markdown) => new TextEncoder().encode(markdown).length > 200 * 1024;

const NO_BODY = "Write the guide";

// The body is not trimmed, as leading spaces mean something in Markdown. Its size is left to
// isTooLarge, since a route refuses bytes with 413 rather than 400.
export const guideSchema = z.object({
	title: requiredText(120, "Enter a title"),
	category: oneOf(GUIDE_CATEGORIES),
	bodyMarkdown: z
		.string({ error: NO_BODY })
		.regex(/\S/, NO_BODY)
		.refine((markdown) => !markdown.includes("\0"), "Remove the null character"),
});
