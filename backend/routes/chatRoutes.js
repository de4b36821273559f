import { z } from "zod";
import { messageSchema, threadSchema } from "../../rules/schemas/chat.js";
import { date, id, oneOf } from "../../rules/schemas/fields.js";
import { messagesIn, openThread, sendMessage } from "../services/chatService.js";
import { resource } from "./resource.js";

const abilities = { read: "chat.use", write: "chat.use" };

export const routes = [
	...resource({
		path: "/threads",
		kind: "threads",
		abilities,
		schema: threadSchema,
		query: z
			.object({ kind: oneOf(["org", "staff", "rollCall", "direct"]), date: date() })
			.partial(),
		// The day threads, which grow without end, come after the channel and the direct ones.
		list: { by: "kind" },
		create: openThread,
		edit: null,
	}),
	...resource({
		path: "/messages",
		kind: "messages",
		abilities,
		schema: messageSchema,
		query: z.object({ threadId: id(), around: id().optional() }),
		list: { by: "sentAt", newestFirst: true, where: messagesIn },
		create: sendMessage,
		edit: null,
	}),
];
