import { z } from "zod";
import { ROLL_CALL_STATUSES } from "../rollCall.js";
import { id, oneOf, orBlank, text, timeOfDay, timestamp } from "./fields.js";

export const answerSchema = z.object({
	status: oneOf(ROLL_CALL_STATUSES),
	respondedAt: orBlank(timestamp()),
	reason: orBlank(text(300)),
	seenStart: timeOfDay().optional(),
});

export const coverSchema = z.object({ coveredBy: id("Choose who covers the shift") });
