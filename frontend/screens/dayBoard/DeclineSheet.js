import { answerSchema } from "../../../rules/schemas/rollCall.js";
import { FormSheet } from "../../components/form/FormSheet.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { useBoardActions } from "./useBoardActions.js";
import { onDay } from "./wording.js";

const reasonSchema = answerSchema.pick({ reason: true });

export function DeclineSheet({ subject: row, onClose }) {
	const { override } = useBoardActions();
	const form = useStationForm({
		schema: reasonSchema,
		defaults: { reason: row.reason ?? "" },
		onSubmit({ reason }) {
			override(row, { status: "declined", reason });
			onClose();
		},
	});

	return (
		<FormSheet
			form={form}
			title={`${row.name} can't make it ${onDay(row)}`}
			caption={`The day's chat is told${row.vehicleId ? ` and ${row.vanName} is freed` : ""}.`}
			submitLabel="Record the decline"
			destructive
			onClose={onClose}
		>
			<TextField
				form={form}
				name="reason"
				label="Reason"
				hint="Only staff see it."
				optional
				submits
			/>
		</FormSheet>
	);
}
