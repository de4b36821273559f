import { Button } from "../Button.js";
import { Column } from "../Layout.js";
import { Notice } from "../Notice.js";

export function SubmitButton({ form, label = "Save", errorHint, ...rest }) {
	return (
		<Column gap="sm">
			{Boolean(form.error) && (
				<Notice
					tone="red"
					{...(errorHint ? { title: form.error, text: errorHint } : { text: form.error })}
				/>
			)}
			<Button label={label} busy={form.busy} onPress={form.submit} {...rest} />
		</Column>
	);
}
