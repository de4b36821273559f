import { randomUUID } from "node:crypto";
import sharp from "sharp";

export const say = (person, thread, text, more) =>
	person.create("/messages", { clientId: randomUUID(), threadId: thread.id, text, ...more });

export const direct = (person, other) =>
	person.create("/threads", { kind: "direct", memberIds: [other.user.id] });

export const plainJpeg = () =>
	sharp({ create: { width: 640, height: 480, channels: 3, background: "steelblue" } })
		.jpeg()
		.toBuffer();

export const uploadPhoto = async (person) =>
	(await person.upload("/media", await plainJpeg())).body.url;
