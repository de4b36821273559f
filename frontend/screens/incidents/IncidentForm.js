import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MOST_PHOTOS, newestFirst, openDamage } from "../../../rules/incidents.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { FieldFrame } from "../../components/form/FieldFrame.js";
import { DateField, TimeField } from "../../components/form/MomentField.js";
import { SelectField } from "../../components/form/SelectField.js";
import { SubmitButton } from "../../components/form/SubmitButton.js";
import { TextField } from "../../components/form/TextField.js";
import { useField } from "../../components/form/useField.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Panel } from "../../components/Panel.js";
import { usePhotoPicker } from "../../components/photos/usePhotoPicker.js";
import { Section } from "../../components/Section.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { useConnection, useRecordsWhere } from "../../store/hooks.js";
import { optionsOf } from "../../utils/words.js";
import { AddPhotos } from "./AddPhotos.js";
import { useVanOptions } from "./choices.js";
import { DriverChoice } from "./DriverChoice.js";
import { SEVERITY_LOOKS, TYPE_LOOKS } from "./incidentWords.js";
import { KnownIncidents } from "./KnownIncidents.js";
import { PhotoGrid } from "./PhotoGrid.js";
import { useIncidentForm } from "./useIncidentForm.js";
import { useNames } from "./useNames.js";
import { VanOutline } from "./VanOutline.js";

function DamageField({ form, known }) {
	const { value, onChange } = useField(form, "damageAreas");
	const toggle = (area) =>
		onChange(value.includes(area) ? value.filter((each) => each !== area) : [...value, area]);
	return (
		<FieldFrame label="Tap where the damage is" optional>
			<VanOutline marked={value} known={known} onToggle={toggle} />
		</FieldFrame>
	);
}

export function IncidentForm({ edited, vehicleId, photoUrl }) {
	const navigation = useNavigation();
	const { loaded } = useConnection();
	const names = useNames();
	const vans = useVanOptions();
	const picker = usePhotoPicker();
	const { form, van, draft, driver, grounding } = useIncidentForm(
		{ edited, vehicleId, photoUrl },
		names,
	);
	const known = newestFirst(
		useRecordsWhere("incidents", "vehicleId", van?.id).filter(
			({ id, status }) => status === "open" && id !== edited?.id,
		),
	);

	return (
		<InnerPage
			title={edited && "Edit incident"}
			// A photo that is still being shrunk would be left behind.
			footer={<SubmitButton form={form} label="Save incident" disabled={picker.busy} />}
		>
			{loaded && vans.length === 0 && (
				<Notice
					tone="amber"
					text="An incident belongs to a van, and the fleet has none yet."
					action={{ label: "Add van", onPress: () => navigation.navigate("VanForm") }}
				/>
			)}
			<Panel>
				<SelectField
					form={form}
					name="vehicleId"
					label="Van"
					icon="bus-outline"
					options={vans}
					emptyText="Add a van under Fleet first."
				/>
				<Row wrap style={styles.top}>
					<DateField grow form={form} name="date" label="Date" max={names.today} />
					<TimeField grow form={form} name="time" label="Time" />
				</Row>
			</Panel>
			<DriverChoice {...driver} names={names} />
			<KnownIncidents incidents={known} names={names} />
			<Panel>
				<ChoiceField form={form} name="type" label="Type" options={optionsOf(TYPE_LOOKS)} />
				<ChoiceField
					form={form}
					name="severity"
					label="Severity"
					options={optionsOf(SEVERITY_LOOKS)}
				/>
				{grounding && (
					<SwitchRow
						checkbox
						label="Ground this van"
						caption={`${van.name} leaves every shift that has not started.`}
						{...grounding}
					/>
				)}
				<TextField form={form} name="description" label="What happened" multiline />
				<DamageField form={form} known={openDamage(known)} />
			</Panel>
			{!edited && (
				<Section plain title={`Photos · ${draft.photos.length} of ${MOST_PHOTOS}`}>
					<Panel>
						<PhotoGrid photos={draft.photos} onRemove={draft.remove} />
						<AddPhotos picker={picker} count={draft.photos.length} onAdd={draft.add} />
					</Panel>
				</Section>
			)}
		</InnerPage>
	);
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
