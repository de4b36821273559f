import { mayManage } from "../../../rules/access.js";
import { AbsentPage } from "../../components/AbsentPage.js";
import { Button } from "../../components/Button.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Notice } from "../../components/Notice.js";
import { Section } from "../../components/Section.js";
import { useStationTime } from "../../components/useStationTime.js";
import { useViewer } from "../../store/hooks.js";
import { roleLabels } from "../../utils/words.js";
import { AccessEventList } from "./AccessEventList.js";
import { STATE_CHIPS } from "./accessWords.js";
import { PersonActions } from "./PersonActions.js";
import { PersonCard } from "./PersonCard.js";
import { useAccessRoster } from "./useAccessRoster.js";
import { useLastSeen } from "./useLastSeen.js";

function Summary({ person: { employee, user, invite, state } }) {
	const stationTime = useStationTime();
	const seenAt = useLastSeen()?.[user?.id];
	const ending = state === "expired" ? "expired" : "works until";
	return (
		<PersonCard
			name={employee.fullName}
			role={employee.role}
			chip={STATE_CHIPS[state]}
			lines={[
				(user ?? invite ?? employee).email,
				seenAt && stationTime(seenAt, "Last seen"),
				invite && stationTime(invite.expiresAt, `${roleLabels[invite.role]} invite ${ending}`),
			]}
		/>
	);
}

export function PersonAccessScreen({ navigation, route }) {
	const { id } = route.params;
	const person = useAccessRoster().find((each) => each.id === id);
	const viewer = useViewer();

	if (!person) return <AbsentPage noun="person" />;

	const header = (
		<>
			<Summary person={person} />
			{mayManage(viewer.role, person) ? (
				<PersonActions person={person} />
			) : (
				<Notice text="Only an owner can change the access of an owner or a manager." />
			)}
			<Section title="History" plain />
		</>
	);
	const openRecord = () => navigation.navigate("Employee", { id });
	return (
		<InnerPage
			scroll={false}
			action={<Button small variant="quiet" label="HR record" onPress={openRecord} />}
		>
			<AccessEventList employeeId={id} header={header} />
		</InnerPage>
	);
}
