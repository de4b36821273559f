import { TextField } from "../../components/form/TextField.js";

export function NewPasswordField(props) {
	return (
		<TextField
			name="password"
			kind="newPassword"
			hint="At least 8 characters. A few unrelated words work well."
			{...props}
		/>
	);
}
