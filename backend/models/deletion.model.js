import { text } from "./columns.js";

export const deletionRequests = {
	noun: "deletion request",
	attributes: {
		// Null for someone who had no account.
		userId: text(),
		employeeId: text(),
		requestedAt: text(),
		status: text("pending"),
		completedAt: text(),
	},
};
