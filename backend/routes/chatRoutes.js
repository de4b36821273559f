import { z } from "zod";
import { messageSchema, threadFields, threadSchema } from "../../rules/schemas/chat.js";
import { date, id } from "../../rules/schemas/fields.js";
import { editThread, messagesIn, openThread, sendMessage } from "../services/chatService.js";
import { resource } from "./resource.js";

const abilities = { read: "chat.use", write: "chat.use" };

export const routes = [
	...resource({
		path: "/threads",
		kind: "threads",
		abilities,
		schema: threadSchema,
		editSchema: threadFields.partial(),
		query: z.object({ kind: threadFields.shape.kind, date: date() }).partial(),
		// The day threads, which grow without end, come after the channel and the direct ones.
		list: { by: "kind" },
		create: openThread,
		edit: editThread,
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
