import { MomentPicker } from "../MomentPicker";
import { FieldFrame } from "./FieldFrame.js";
import { useField } from "./useField.js";

function MomentField({ form, name, label, mode, min, max, disabled, ...frame }) {
	const { value, onChange, onBlur, error } = useField(form, name);
	return (
		<FieldFrame label={label} error={error} {...frame}>
			<MomentPicker
				invalid={Boolean(error)}
				{...{ mode, label, value, onChange, onBlur, min, max, disabled }}
			/>
		</FieldFrame>
	);
}

export function DateField(props) {
	return <MomentField mode="date" {...props} />;
}

export function TimeField(props) {
	return <MomentField mode="time" {...props} />;
}
