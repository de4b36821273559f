import { useState } from "react";
import { Input } from "../Input.js";
import { FieldFrame } from "./FieldFrame.js";
import { useField } from "./useField.js";

// Some keypads offer only a decimal comma. Text that is not plainly a number, such as
// "1,250", is passed on as it is for the schema to refuse.
function readNumber(text) {
	const trimmed = text.trim();
	if (trimmed === "") return null;
	return /^-?(\d+\.?\d*|\.\d+|\d+,\d{0,2})$/.test(trimmed)
		? Number(trimmed.replace(",", "."))
		: text;
}

export function NumberField({ form, name, label, whole, optional, hint, grow, ...rest }) {
	const { value, onChange, onBlur, ref, error } = useField(form, name);
	const [typed, setTyped] = useState("");
	return (
		<FieldFrame {...{ label, optional, hint, grow, error }}>
			<Input
				ref={ref}
				label={label}
				inputMode={whole ? "numeric" : "decimal"}
				value={readNumber(typed) === value ? typed : String(value ?? "")}
				invalid={Boolean(error)}
				onChangeText={(text) => {
					setTyped(text);
					onChange(readNumber(text));
				}}
				onBlur={onBlur}
				{...rest}
			/>
		</FieldFrame>
	);
}
