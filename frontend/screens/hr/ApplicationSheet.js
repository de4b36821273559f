import { useNavigation } from "@react-navigation/native";
import { toTimestamp } from "../../../rules/dates.js";
import { applicationSchema } from "../../../rules/schemas/hiring.js";
import { Button } from "../../components/Button.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { FormSheet } from "../../components/form/FormSheet.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient } from "../../store/hooks.js";
import { deleting } from "../../store/writes.js";
import { optionsOf } from "../../utils/words.js";
import { stageLooks } from "./looks.js";
import { queueSave } from "./writes.js";

const kind = "applications";

export function ApplicationSheet({ posting, application, onClose }) {
	const client = useClient();
	const confirm = useConfirm();
	const notify = useNotify();
	const navigation = useNavigation();
	const { id, name = "", contact = "", stage = "new" } = application ?? {};

	const form = useStationForm({
		schema: applicationSchema,
		defaults: { postingId: posting.id, name, contact, stage },
		async onSubmit(values, changes) {
			await queueSave(client, {
				kind,
				name: `the applicant ${values.name}`,
				record: application,
				values: { ...values, appliedAt: toTimestamp(client.now()) },
				changes,
			});
			onClose();
			if (!id || changes.stage !== "hired") return;
			const onPress = () => navigation.navigate("EmployeeForm", { applicationId: id });
			notify(`${values.name} is hired`, {
				tone: "green",
				action: { label: "Add as employee", onPress },
			});
		},
	});

	async function remove() {
		const question = {
			title: `Remove ${name}?`,
			text: "Their name and contact details are erased from this posting.",
			confirmLabel: "Remove",
			destructive: true,
		};
		if (!(await confirm(question))) return;
		const label = `Remove the applicant ${name}`;
		await client.write(deleting({ label, kind, path: "/applications", id }));
		onClose();
	}

	return (
		<FormSheet
			form={form}
			title={id ? "Edit applicant" : "New applicant"}
			caption={posting.title}
			submitLabel="Save applicant"
			onClose={onClose}
			footer={id && <Button variant="destructive" label="Remove applicant" onPress={remove} />}
		>
			<TextField form={form} name="name" label="Name" kind="name" submits />
			<TextField
				form={form}
				name="contact"
				label="Phone or email"
				autoCapitalize="none"
				autoCorrect={false}
				optional
				submits
			/>
			<ChoiceField form={form} name="stage" label="Stage" options={optionsOf(stageLooks)} />
		</FormSheet>
	);
}
