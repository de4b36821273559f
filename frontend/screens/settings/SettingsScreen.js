import { Button } from "../../components/Button.js";
import { DetailRow } from "../../components/DetailRow.js";
import { ListRow } from "../../components/ListRow.js";
import { Section } from "../../components/Section.js";
import { Segmented } from "../../components/Segmented.js";
import { TopPage } from "../../components/TopPage.js";
import { appearanceOptions, useAppearance } from "../../context/AppearanceContext.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import {
	useAbilities,
	useClient,
	useOrganisation,
	useOutbox,
	useRecord,
	useSession,
} from "../../store/hooks.js";
import { plural } from "../../utils/words.js";
import { PersonCard } from "../access/PersonCard.js";
import { RequestDeletionRow } from "../deletion/RequestDeletionRow.js";

const NAMED_CHANGES = 3;

function unsentQuestion(outbox) {
	const labels = outbox.slice(0, NAMED_CHANGES).map(({ label }) => `• ${label}`);
	if (outbox.length > NAMED_CHANGES) labels.push(`• and ${outbox.length - NAMED_CHANGES} more`);
	return {
		title: `${plural(outbox.length, "change has", "changes have")} not been sent`,
		text: ["Signing out now discards:", ...labels].join("\n"),
		confirmLabel: "Discard and sign out",
		cancelLabel: "Stay signed in",
		destructive: true,
	};
}

function SignOutButton() {
	const client = useClient();
	const confirm = useConfirm();
	const outbox = useOutbox();

	async function signOut() {
		if (outbox.length === 0 || (await confirm(unsentQuestion(outbox)))) await client.signOut();
	}

	return <Button variant="destructive" icon="log-out-outline" label="Sign out" onPress={signOut} />;
}

export function SettingsScreen({ navigation }) {
	const { viewer, server } = useSession();
	const can = useAbilities();
	const organisation = useOrganisation();
	const me = useRecord("employees", viewer.employeeId);
	const { appearance, chooseAppearance } = useAppearance();
	const opening = (name, params) => ({
		chevron: true,
		onPress: () => navigation.navigate(name, params),
	});

	return (
		<TopPage title="Settings" width="narrow">
			<PersonCard
				name={me?.fullName ?? viewer.email}
				role={viewer.role}
				lines={[viewer.email, me?.phone]}
			/>
			<Section title="Account">
				{can("people.edit") && (
					<ListRow
						icon="person-outline"
						tone="blue"
						title="Edit your details"
						caption="Name and phone"
						{...opening("EmployeeForm", { id: viewer.employeeId })}
					/>
				)}
				<ListRow icon="key-outline" tone="amber" title="Change password" {...opening("Password")} />
				<ListRow
					icon="phone-portrait-outline"
					tone="violet"
					title="Signed-in devices"
					caption="Sign out a phone or a computer from here"
					{...opening("Devices")}
				/>
			</Section>
			<Section title="Appearance" plain>
				<Segmented
					label="Appearance"
					options={appearanceOptions}
					value={appearance}
					onChange={chooseAppearance}
				/>
			</Section>
			<Section title="Station">
				{can("organisation.edit") && (
					<ListRow
						icon="business-outline"
						tone="green"
						title="Station settings"
						caption="Name, time zone, week and overrides"
						{...opening("StationSettings")}
					/>
				)}
				<DetailRow label="Business" value={organisation.name} />
				<DetailRow label="Time zone" value={organisation.timeZone.replaceAll("_", " ")} />
				<DetailRow label="Server" value={server} />
			</Section>
			<Section title="Privacy">
				{can("deletion.complete") && (
					<ListRow
						icon="shield-checkmark-outline"
						tone="blue"
						title="Deletion requests"
						caption="Complete or record one"
						{...opening("DeletionRequests")}
					/>
				)}
				<RequestDeletionRow />
			</Section>
			<SignOutButton />
		</TopPage>
	);
}
