import { z } from "zod";
import { date, orBlank, timestamp } from "./fields.js";

// Multipart fields arrive as text.
const choice = () => z.stringbool({ error: "Give true or false" }).optional();

export const importOptionsSchema = z.object({ dryRun: choice() });

export const scorecardImportOptionsSchema = importOptionsSchema.extend({
	overwrite: choice(),
	publishedAt: orBlank(timestamp()),
	weekStart: orBlank(date()),
});
