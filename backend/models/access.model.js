import { boolean, secret, text } from "./columns.js";

export const users = {
	noun: "account",
	attributes: {
		orgId: text(),
		email: text(),
		role: text(),
		employeeId: text(),
		active: boolean(true),
		passwordHash: secret(text()),
	},
};

export const sessions = {
	noun: "session",
	attributes: { userId: text(), tokenHash: secret(text()), createdAt: text(), lastSeenAt: text() },
};

export const invites = {
	noun: "invite",
	attributes: {
		orgId: text(),
		email: text(),
		role: text(),
		employeeId: text(),
		issuedBy: text(),
		expiresAt: text(),
		usedAt: text(),
		codeHash: secret(text()),
	},
};
