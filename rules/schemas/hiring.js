import { z } from "zod";
import { flag, id, oneOf, personName, requiredText, text, timestamp } from "./fields.js";

export const STAGES = ["new", "interview", "offer", "hired", "rejected"];

export const postingSchema = z.object({
	title: requiredText(120, "Enter a title"),
	description: text(8000).optional(),
	open: flag().optional(),
});

export const applicationSchema = z.object({
	postingId: id("Choose a posting"),
	name: personName(),
	contact: text(254).optional(),
	stage: oneOf(STAGES).optional(),
	appliedAt: timestamp().optional(),
});
