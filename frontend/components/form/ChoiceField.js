import { FilterPills } from "../FilterPills.js";
import { FieldFrame } from "./FieldFrame.js";
import { useField } from "./useField.js";

export function ChoiceField({ form, name, label, options, disabled, ...frame }) {
	const { value, onChange, error } = useField(form, name);
	return (
		<FieldFrame label={label} error={error} {...frame}>
			<FilterPills wrap {...{ label, options, value, onChange, disabled }} />
		</FieldFrame>
	);
}
