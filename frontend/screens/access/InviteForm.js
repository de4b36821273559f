import { useWatch } from "react-hook-form";
import { inviteSchema } from "../../../rules/schemas/access.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { SubmitButton } from "../../components/form/SubmitButton.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { Panel } from "../../components/Panel.js";
import { useClient, useViewer } from "../../store/hooks.js";
import { ROLE_SCOPES, roleOptions } from "./accessWords.js";

// With an `employee`, the invite is for that record.
export function InviteForm({ employee, role: firstRole = "driver", onIssued }) {
	const client = useClient();
	const viewer = useViewer();
	const form = useStationForm({
		schema: inviteSchema,
		defaults: {
			email: employee?.email ?? "",
			fullName: "",
			role: employee?.role ?? firstRole,
			employeeId: employee?.id ?? null,
		},
		async onSubmit(body) {
			onIssued((await client.request({ method: "post", path: "/invites", body })).item);
		},
	});
	const role = useWatch({ control: form.control, name: "role" });

	return (
		<Panel>
			<TextField form={form} name="email" label="Email" kind="email" autoComplete="off" submits />
			{!employee && (
				<TextField
					form={form}
					name="fullName"
					label="Name"
					kind="name"
					icon="person-outline"
					hint="Someone already on the roster is found by their email."
					optional
					submits
				/>
			)}
			<ChoiceField
				form={form}
				name="role"
				label="Role"
				options={roleOptions(viewer.role)}
				hint={ROLE_SCOPES[role]}
			/>
			<SubmitButton form={form} label="Create invite" />
		</Panel>
	);
}
