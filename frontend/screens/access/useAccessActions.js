import { useState } from "react";
import { inviteTerms } from "../../../rules/access.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useOnlineAction } from "../../store/useOnlineAction.js";
import { roleLabels } from "../../utils/words.js";
import { ROLE_SCOPES } from "./accessWords.js";
import { CodeSheet } from "./CodeSheet.js";

// Each gives { request, question?, done?, shows? } for one person of the roster.
const ACTIONS = {
	changeRole: ({ employee }, name, role) => ({
		request: { method: "patch", path: `/employees/${employee.id}`, body: { role } },
		question: {
			title: `Change ${name}'s role to ${roleLabels[role]}?`,
			text: `${ROLE_SCOPES[role]} It takes effect at once.`,
			confirmLabel: "Change role",
		},
		done: `${name}'s role is now ${roleLabels[role]}`,
	}),
	disable: ({ user }, name) => ({
		request: { method: "patch", path: `/users/${user.id}`, body: { active: false } },
		question: {
			title: `Disable ${name}?`,
			text: "They are signed out at once, and the invites they made stop working. Their shifts stay. You can restore them later.",
			confirmLabel: "Disable",
			destructive: true,
		},
		done: `${name} was disabled`,
	}),
	restore: ({ user }, name) => ({
		request: { method: "patch", path: `/users/${user.id}`, body: { active: true } },
		done: `${name} can sign in again`,
	}),
	rehire: ({ employee, user }, name) => ({
		request: { method: "patch", path: `/employees/${employee.id}`, body: { status: "active" } },
		done: `${name} is back on the roster. ${user ? "Restore access" : "Invite them"} when ready`,
	}),
	signOut: ({ user }, name) => ({
		request: { method: "delete", path: `/users/${user.id}/sessions` },
		question: {
			title: `Sign ${name} out everywhere?`,
			text: "Their password still works. If someone else may know it, issue a reset code too.",
			confirmLabel: "Sign out",
		},
		done: `${name} was signed out everywhere`,
	}),
	resetCode: ({ user }) => ({
		request: { method: "post", path: `/users/${user.id}/reset-code` },
		shows: "reset",
	}),
	newCode: (person, name) => ({
		request: { method: "post", path: "/invites", body: inviteTerms(person) },
		question: person.state === "invited" && {
			title: `Make a new code for ${name}?`,
			text: "The code they have now stops working.",
			confirmLabel: "Make new code",
		},
		shows: "invite",
	}),
	revoke: ({ invite }, name) => ({
		request: { method: "delete", path: `/invites/${invite.id}` },
		question: {
			title: `Revoke ${name}'s invite?`,
			text: "Their code stops working. They stay on the roster.",
			confirmLabel: "Revoke invite",
			destructive: true,
		},
		done: `${name}'s invite was revoked`,
	}),
};

// Gives act(name, person, detail), and the sheet that shows a code when one is issued.
export function useAccessActions() {
	const confirm = useConfirm();
	const notify = useNotify();
	const { send, busy } = useOnlineAction((message) => notify(message, { tone: "red" }));
	const [shown, setShown] = useState(null);

	async function act(name, person, detail) {
		const { request, question, done, shows } = ACTIONS[name](
			person,
			person.employee.fullName,
			detail,
		);
		if (question && !(await confirm(question))) return;
		const answer = await send(request);
		if (answer && shows) setShown({ purpose: shows, issued: answer.item });
		else if (answer) notify(done);
	}

	return {
		act,
		busy,
		showInvite: (issued) => setShown({ purpose: "invite", issued }),
		codeSheet: shown && <CodeSheet {...shown} onClose={() => setShown(null)} />,
	};
}
