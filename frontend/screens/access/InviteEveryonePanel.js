import { useState } from "react";
import { awaitingInvite, inviteTerms } from "../../../rules/access.js";
import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { Panel } from "../../components/Panel.js";
import { Section } from "../../components/Section.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Txt } from "../../components/Txt.js";
import { useViewer } from "../../store/hooks.js";
import { useOnlineAction } from "../../store/useOnlineAction.js";
import { plural } from "../../utils/words.js";

function summaryOf(waiting, unreachable) {
	const people = (count) => plural(count, "person has", "people have");
	const ready = waiting
		? `${people(waiting)} an email and no working code. Each gets a slip with a QR code.`
		: "No one is waiting for a code. Import your roster to invite everyone in one go.";
	return unreachable ? `${ready} ${people(unreachable)} no email yet.` : ready;
}

export function InviteEveryonePanel({ roster, onIssued, onImport }) {
	const { role } = useViewer();
	const { send, busy, error } = useOnlineAction();
	const [reissue, setReissue] = useState(false);
	const waiting = awaitingInvite(roster, role).length;
	const holding = awaitingInvite(roster, role, { reissue: true }).length - waiting;
	const total = waiting + (reissue ? holding : 0);
	const unreachable = roster.filter(
		(person) => person.state === "noAccount" && !inviteTerms(person).email,
	);

	async function invite() {
		onIssued(await send({ method: "post", path: "/invites/bulk", body: { reissue } }));
		setReissue(false);
	}

	return (
		<Section title="Everyone at once" plain>
			<Panel>
				<Txt tone="quiet">{summaryOf(waiting, unreachable.length)}</Txt>
				{holding > 0 && (
					<SwitchRow
						checkbox
						label={`Also replace ${plural(holding, "unused code")}`}
						caption="For lost slips. The old codes stop working."
						value={reissue}
						onChange={setReissue}
					/>
				)}
				{Boolean(error) && <Notice tone="red" text={error} />}
				{total > 0 ? (
					<Button
						icon="people-outline"
						label={`Invite ${plural(total, "person", "people")}`}
						busy={busy}
						onPress={invite}
					/>
				) : (
					<Button
						variant="outlined"
						icon="cloud-upload-outline"
						label="Import people"
						onPress={onImport}
					/>
				)}
			</Panel>
		</Section>
	);
}
