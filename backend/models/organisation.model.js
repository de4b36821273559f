import { boolean, integer, secret, text } from "./columns.js";

export const organisations = {
	noun: "organisation",
	attributes: {
		name: text(),
		timeZone: text(),
		weekStartsOn: integer(0),
		dispatchersOverride: boolean(false),
		createdAt: text(),
		// Changes with a restore, which takes versions backwards.
		epoch: secret(text()),
		// The version of the organisation's latest write. Only the write queue sets it.
		lastVersion: secret(integer(0)),
		// The station date for which date-bound records were last brought up to date.
		settledOn: secret(text()),
	},
};
