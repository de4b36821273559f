import { z } from "zod";
import { closingSchema } from "../../../rules/schemas/incidents.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { FormSheet } from "../../components/form/FormSheet.js";
import { NumberField } from "../../components/form/NumberField.js";
import { SwitchField } from "../../components/form/SwitchField.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { Notice } from "../../components/Notice.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient, useConnection, useRecord, useRecordsWhere } from "../../store/hooks.js";
import { optionsOf, plural } from "../../utils/words.js";
import { changeVanStatus } from "../fleet/changeVanStatus.js";
import { OUTCOME_LOOKS } from "./incidentWords.js";
import { changeIncident } from "./incidentWrites.js";

const sheetSchema = closingSchema.extend({
	outcome: z.enum(closingSchema.shape.outcome.options, "Choose how it ended"),
	returnVan: z.boolean(),
});

// Closes an open incident, or corrects how a closed one was settled.
export function CloseSheet({ incident, title, onClose }) {
	const client = useClient();
	const notify = useNotify();
	const { live } = useConnection();
	const van = useRecord("vehicles", incident.vehicleId);
	const others = useRecordsWhere("incidents", "vehicleId", van.id).filter(
		({ id, status }) => status === "open" && id !== incident.id,
	);
	const isClosing = incident.status === "open";
	const isHeldBack = isClosing && ["grounded", "maintenance"].includes(van.status);
	const { outcome, repairCost, claimReference } = incident;

	const form = useStationForm({
		schema: sheetSchema,
		defaults: { outcome, repairCost, claimReference, returnVan: false },
		async onSubmit({ returnVan }, { returnVan: _returnVan, ...changes }) {
			const returns = returnVan && isHeldBack && live;
			// First, since it can fail, and the sheet then stays open with nothing saved.
			if (returns) {
				await changeVanStatus(client, van, { status: "active", statusReason: "Incident closed" });
			}
			const label = `${isClosing ? "Close" : "Edit"}: ${title}`;
			changeIncident(client, incident.id, label, {
				...changes,
				...(isClosing && { status: "closed" }),
			});
			if (isClosing)
				notify(returns ? `Closed, and ${van.name} is back in service` : "Incident closed");
			onClose();
		},
	});

	return (
		<FormSheet
			form={form}
			title={isClosing ? "Close this incident" : "Edit the outcome"}
			caption={title}
			submitLabel={isClosing ? "Save and close" : "Save outcome"}
			onClose={onClose}
		>
			<ChoiceField form={form} name="outcome" label="Outcome" options={optionsOf(OUTCOME_LOOKS)} />
			<NumberField form={form} name="repairCost" label="Repair cost" optional />
			<TextField form={form} name="claimReference" label="Claim reference" optional />
			{isHeldBack && (
				<SwitchField
					checkbox
					form={form}
					name="returnVan"
					label={`Return ${van.name} to service`}
					caption={live ? van.statusReason : "This needs a connection."}
					disabled={!live}
				/>
			)}
			{isHeldBack && others.length > 0 && (
				<Notice
					tone="amber"
					text={`${van.name} still has ${plural(others.length, "other open incident")}.`}
				/>
			)}
		</FormSheet>
	);
}
