import { useState } from "react";
import { toTimestamp } from "../../../rules/dates.js";
import { GUIDE_TOO_LARGE, guideSchema, isTooLarge } from "../../../rules/schemas/guides.js";
import { Button } from "../../components/Button.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { SubmitButton } from "../../components/form/SubmitButton.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Panel } from "../../components/Panel.js";
import { Sheet } from "../../components/Sheet.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient, useRecord } from "../../store/hooks.js";
import { creating, patching } from "../../store/writes.js";
import { categoryOptions } from "./categories.js";
import { GuideText } from "./GuideText.js";
import { MissingGuide } from "./MissingGuide.js";

const schema = guideSchema.extend({
	bodyMarkdown: guideSchema.shape.bodyMarkdown.refine((body) => !isTooLarge(body), GUIDE_TOO_LARGE),
});

const BLANK = { title: "", category: "delivery", bodyMarkdown: "" };

function GuideForm({ guide: { id, title, category, bodyMarkdown }, navigation }) {
	const client = useClient();
	const notify = useNotify();
	const [isPreviewing, setIsPreviewing] = useState(false);
	const form = useStationForm({
		schema,
		defaults: { title, category, bodyMarkdown },
		onSubmit(values, changes) {
			const target = { label: `Save the guide “${values.title}”`, kind: "guides", path: "/guides" };
			if (!id) {
				const defaults = { updatedAt: toTimestamp(client.now()) };
				client.write(creating({ ...target, values: { ...values, id: client.newId() }, defaults }));
			} else if (Object.keys(changes).length > 0) {
				client.write(patching({ ...target, id, changes }));
			}
			notify("Guide saved");
			navigation.goBack();
		},
	});

	return (
		<InnerPage
			title={id ? "Edit guide" : "New guide"}
			footer={<SubmitButton form={form} label="Save guide" />}
		>
			<Panel>
				<TextField form={form} name="title" label="Title" />
				<ChoiceField form={form} name="category" label="Category" options={categoryOptions} />
				<TextField
					multiline
					rows={14}
					form={form}
					name="bodyMarkdown"
					label="Text"
					hint="Markdown: # Heading, - list item, 1. step, **bold**, [link](https://…)"
				/>
				<Button
					small
					variant="outlined"
					icon="eye-outline"
					label="Preview"
					onPress={() => setIsPreviewing(true)}
				/>
			</Panel>
			{isPreviewing && (
				<Sheet title={form.getValues("title") || "Preview"} onClose={() => setIsPreviewing(false)}>
					<GuideText markdown={form.getValues("bodyMarkdown")} />
				</Sheet>
			)}
		</InnerPage>
	);
}

export function GuideFormScreen({ route, navigation }) {
	const id = route.params?.id;
	const stored = useRecord("guides", id);
	const guide = id ? stored : BLANK;
	return guide ? <GuideForm guide={guide} navigation={navigation} /> : <MissingGuide />;
}
