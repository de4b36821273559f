import { useState } from "react";
import { mayGrant } from "../../../rules/abilities.js";
import { Button } from "../../components/Button.js";
import { DetailRow } from "../../components/DetailRow.js";
import { IconButton } from "../../components/IconButton.js";
import { InnerPage } from "../../components/InnerPage.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { Panel } from "../../components/Panel.js";
import { Section } from "../../components/Section.js";
import { Txt } from "../../components/Txt.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useRecord, useRecordsWhere, useViewer } from "../../store/hooks.js";
import { useOnlineAction } from "../../store/useOnlineAction.js";
import { fullDate } from "../../utils/dates.js";
import { LeavingSheet } from "../access/LeavingSheet.js";
import { PersonCard } from "../access/PersonCard.js";
import { useIsLastOwner } from "../access/useIsLastOwner.js";
import { statusLooks } from "./looks.js";
import { MissingEmployee } from "./MissingEmployee.js";

function RehireButton({ employee: { id, fullName } }) {
	const confirm = useConfirm();
	const notify = useNotify();
	const { send, busy, error } = useOnlineAction();

	async function rehire() {
		const question = {
			title: `Rehire ${fullName}?`,
			text: "They can be scheduled again and keep their history. Access is granted separately.",
			confirmLabel: "Rehire",
		};
		if (!(await confirm(question))) return;
		if (await send({ method: "patch", path: `/employees/${id}`, body: { status: "active" } })) {
			notify(`${fullName} was rehired`, { tone: "green" });
		}
	}

	return (
		<>
			{Boolean(error) && <Notice tone="red" text={error} />}
			<Button variant="outlined" icon="refresh" label="Rehire" busy={busy} onPress={rehire} />
		</>
	);
}

function AccessRow({ employee, navigation }) {
	const [account] = useRecordsWhere("users", "employeeId", employee.id);
	const title = account ? (account.active ? "Can sign in" : "Account disabled") : "No account";
	return (
		<ListRow
			chevron
			icon={account?.active ? "key-outline" : "lock-closed-outline"}
			tone={account?.active ? "green" : "neutral"}
			title={title}
			caption={account?.email ?? "Invite them, so that they can answer roll call themselves"}
			onPress={() => navigation.navigate("PersonAccess", { id: employee.id })}
		/>
	);
}

export function EmployeeScreen({ route, navigation }) {
	const { id } = route.params;
	const employee = useRecord("employees", id);
	const viewer = useViewer();
	const [isLeaving, setIsLeaving] = useState(false);
	const isLastOwner = useIsLastOwner(id);
	if (!employee) return <MissingEmployee />;

	const edit = () => navigation.navigate("EmployeeForm", { id });
	const mayEnd = mayGrant(viewer.role, employee.role) && !isLastOwner;
	return (
		<InnerPage action={<IconButton icon="pencil" label="Edit" onPress={edit} />}>
			<PersonCard
				name={employee.fullName}
				role={employee.role}
				chip={statusLooks[employee.status]}
				row={employee}
			/>
			<Section title="Details">
				<DetailRow label="Phone" value={employee.phone} />
				<DetailRow label="Email" value={employee.email} />
				<DetailRow label="Transporter id" value={employee.transporterId} />
				<DetailRow label="Hire date" value={employee.hireDate && fullDate(employee.hireDate)} />
			</Section>
			{Boolean(employee.notes) && (
				<Section plain title="Notes">
					<Panel>
						<Txt selectable>{employee.notes}</Txt>
					</Panel>
				</Section>
			)}
			<Section title="Access">
				<AccessRow employee={employee} navigation={navigation} />
			</Section>
			{mayEnd &&
				(employee.status === "terminated" ? (
					<RehireButton employee={employee} />
				) : (
					<Button
						variant="destructive"
						icon="person-remove-outline"
						label="Terminate"
						onPress={() => setIsLeaving(true)}
					/>
				))}
			<LeavingSheet employeeId={id} open={isLeaving} onClose={() => setIsLeaving(false)} />
		</InnerPage>
	);
}
