import { codeSchema, newOrganisationSchema, signInSchema } from "../../rules/schemas/access.js";
import { redeemInvite } from "../services/inviteService.js";
import { foundOrganisation } from "../services/organisationService.js";
import { endSessions, signIn } from "../services/sessionService.js";

const entrance = ({ service, status = 200, ...route }) => ({
	...route,
	method: "post",
	ability: "public",
	status,
	handle: async ({ server, response, input }) =>
		response.status(status).json(await service(server, input)),
});

export const routes = [
	entrance({
		path: "/organisations",
		summary: "Create an organisation and its owner",
		body: newOrganisationSchema,
		service: foundOrganisation,
		status: 201,
	}),
	entrance({ path: "/auth/login", summary: "Sign in", body: signInSchema, service: signIn }),
	entrance({
		path: "/auth/redeem-invite",
		summary: "Open an account with an invite code",
		body: codeSchema,
		service: redeemInvite,
	}),
	{
		method: "post",
		path: "/auth/logout",
		summary: "End this session",
		ability: "account.own",
		report: true,
		prepare: (_server, _input, auth) => auth,
		async write(station, { sessionId }) {
			await endSessions(station, { id: sessionId });
			return {};
		},
	},
];
