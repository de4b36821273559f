import { SwitchRow } from "../SwitchRow.js";
import { FieldFrame } from "./FieldFrame.js";
import { useField } from "./useField.js";

export function SwitchField({ form, name, ...rest }) {
	const { value, onChange, error } = useField(form, name);
	return (
		<FieldFrame error={error}>
			<SwitchRow value={value} onChange={onChange} {...rest} />
		</FieldFrame>
	);
}
