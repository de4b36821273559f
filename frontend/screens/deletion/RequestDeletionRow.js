import { DELETION_DAYS, deletionDueOn } from "../../../rules/deletion.js";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient, useOrganisation, useRecords, useViewer } from "../../store/hooks.js";
import { deleting } from "../../store/writes.js";
import { fullDate } from "../../utils/dates.js";
import { requestDeletion } from "./requestDeletion.js";

export function RequestDeletionRow() {
	const client = useClient();
	const confirm = useConfirm();
	const notify = useNotify();
	const { id: userId, employeeId } = useViewer() ?? {};
	const { timeZone } = useOrganisation();
	const request = useRecords("deletionRequests").find(
		(each) => each.employeeId === employeeId && each.status === "pending",
	);

	async function ask() {
		const agreed = await confirm({
			title: "Request deletion of your data?",
			text: `The owner has ${DELETION_DAYS} days to complete it. Your account, name, contact details and chat photos are then erased for good, and you come off the roster. Your messages and van history stay, without your name.`,
			confirmLabel: "Request deletion",
			destructive: true,
		});
		if (!agreed) return;
		requestDeletion(client, "Request deletion of your data", { userId, employeeId });
		notify("Deletion requested");
	}

	const withdraw = () =>
		client.write(
			deleting({
				label: "Withdraw your deletion request",
				kind: "deletionRequests",
				path: "/deletion-requests",
				id: request.id,
			}),
		);

	if (!request) {
		return (
			<ListRow
				chevron
				icon="trash-outline"
				tone="red"
				title="Request data deletion"
				caption="Ask the owner to erase your account and details"
				onPress={ask}
			/>
		);
	}
	return (
		<ListRow
			icon="hourglass-outline"
			tone="amber"
			title="Deletion requested"
			caption={`The owner completes it by ${fullDate(deletionDueOn(request, timeZone))}`}
			row={request}
			actions={<Button small variant="quiet" label="Withdraw" onPress={withdraw} />}
		/>
	);
}
