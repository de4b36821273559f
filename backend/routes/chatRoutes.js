import { z } from "zod";
import { messageSchema, threadSchema } from "../../rules/schemas/chat.js";
import { date, id, oneOf } from "../../rules/schemas/fields.js";
import { openThread, sendMessage } from "../services/chatService.js";
import { requireVisible } from "../sync/views.js";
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
		query: z.object({ threadId: id() }),
		list: {
			by: "sentAt",
			newestFirst: true,
			where: async ({ threadId }, station) => ({
				threadId: (await requireVisible(station, "threads", threadId)).id,
			}),
		},
		create: sendMessage,
		edit: null,
	}),
];
