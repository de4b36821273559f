import { z } from "zod";
import { date, id, oneOf, optionalText, orBlank, photoUrl } from "./fields.js";

export const MESSAGE_LENGTH = 4000;

// A thread that is opened at a search result shows this many of the replies.
export const MESSAGES_AFTER_FOUND = 3;

export const threadFields = z.object({
	kind: oneOf(["org", "staff", "rollCall", "direct"]),
	memberIds: z.array(id()).max(20, "A direct thread holds at most 20 people").optional(),
	date: orBlank(date()),
});

export const threadSchema = threadFields
	.extend({ kind: oneOf(["direct", "rollCall"]) })
	.refine(({ kind, memberIds }) => kind !== "direct" || memberIds?.length > 0, {
		path: ["memberIds"],
		error: "Choose who to write to",
	})
	.refine((thread) => thread.kind !== "rollCall" || thread.date, {
		path: ["date"],
		error: "Give the roll call's date",
	});

export const messageSchema = z
	.object({
		clientId: id(),
		threadId: id(),
		text: optionalText(MESSAGE_LENGTH),
		photoUrl: orBlank(photoUrl()),
	})
	.refine((message) => message.text || message.photoUrl, {
		path: ["text"],
		error: "Write a message",
	});
