import { grantableRoles } from "../../../rules/abilities.js";
import { roleLabels } from "../../utils/words.js";

export const STATE_CHIPS = {
	active: { label: "Active", icon: "checkmark-circle", tone: "green" },
	invited: { label: "Invited", icon: "mail", tone: "blue" },
	expired: { label: "Expired", icon: "time", tone: "amber" },
	noAccount: { label: "No account", icon: "person-outline", tone: "neutral" },
	disabled: { label: "Disabled", icon: "ban", tone: "red" },
	terminated: { label: "Terminated", icon: "exit-outline", tone: "neutral" },
};

export const ROLE_SCOPES = {
	driver: "Answers roll call. Sees their own schedule and scores, guides and chat.",
	dispatcher: "Runs roll call, vans, fleet and incidents. No scorecards or HR notes.",
	manager: "Sees every screen, and gives access to dispatchers and drivers.",
	owner: "Sees everything, gives access to anyone and completes deletions.",
};

// The least powerful first.
export const roleOptions = (granterRole) =>
	[...grantableRoles(granterRole)]
		.reverse()
		.map((value) => ({ value, label: roleLabels[value], caption: ROLE_SCOPES[value] }));
