import { accountChangeSchema, inviteSchema } from "../../rules/schemas/access.js";
import { byId, withOwnId } from "../../rules/schemas/fields.js";
import { changeAccount } from "../services/accountService.js";
import { invitePerson, revokeInvite } from "../services/inviteService.js";

const invites = { kind: "invites", ability: "access.manage" };
const users = { kind: "users", ability: "access.manage" };

export const routes = [
	{
		...invites,
		method: "get",
		path: "/invites",
		summary: "List the invites that are not used yet",
		list: { by: "expiresAt", newestFirst: true, where: () => ({ usedAt: null }) },
	},
	{
		...invites,
		method: "post",
		path: "/invites",
		summary: "Invite someone",
		body: withOwnId(inviteSchema),
		status: 201,
		shownOnce: ["code"],
		write: invitePerson,
	},
	{
		...invites,
		method: "delete",
		path: "/invites/:id",
		summary: "Revoke an invite",
		params: byId,
		write: revokeInvite,
	},
	{ ...users, method: "get", path: "/users", summary: "List the accounts", list: { by: "email" } },
	{
		...users,
		method: "patch",
		path: "/users/:id",
		summary: "Change someone's role or access",
		params: byId,
		body: accountChangeSchema,
		write: changeAccount,
	},
];
