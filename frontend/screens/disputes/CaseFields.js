import { TextField } from "../../components/form/TextField.js";

export function CaseFields({ form }) {
	return (
		<>
			<TextField form={form} name="reason" label="Reason" />
			<TextField
				form={form}
				name="note"
				label="Note"
				hint="The driver can read the reason and the note."
				multiline
				optional
			/>
		</>
	);
}
