import { text } from "./columns.js";

export const guides = {
	noun: "guide",
	attributes: { title: text(), category: text(), bodyMarkdown: text(), updatedAt: text() },
};
