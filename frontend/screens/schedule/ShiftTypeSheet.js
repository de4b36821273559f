import { shiftTypeSchema } from "../../../rules/schemas/schedule.js";
import { Button } from "../../components/Button.js";
import { FormSheet } from "../../components/form/FormSheet.js";
import { TimeField } from "../../components/form/MomentField.js";
import { SwitchField } from "../../components/form/SwitchField.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { Row } from "../../components/Layout.js";
import { Txt } from "../../components/Txt.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useClient, useRecords } from "../../store/hooks.js";
import { creating, deleting } from "../../store/writes.js";
import { plural } from "../../utils/words.js";
import { editingShiftType } from "./scheduleWrites.js";

const RESOURCE = { kind: "shiftTypes", path: "/shift-types" };
const BLANK = { name: "", start: "10:00", end: "20:00", needsVan: true, isReserve: false };

// With no `type`, it adds one at `position`.
export function ShiftTypeSheet({ type, position, onClose }) {
	const client = useClient();
	const confirm = useConfirm();
	const isInUse = useRecords("scheduleEntries").some(({ shiftTypeId }) => shiftTypeId === type?.id);

	function add(values) {
		client.write(
			creating({
				...RESOURCE,
				label: `Add the ${values.name} shift type`,
				values: { id: client.newId(), ...values },
				defaults: { position },
			}),
		);
	}

	async function agreeToAskAgain({ effects }) {
		const { length } = effects.filter(({ kind }) => kind === "rollCalls");
		if (length === 0) return true;
		return confirm({
			title: "Change the start time?",
			text: `${plural(length, "driver")} will be told, and asked to answer the roll call again.`,
			confirmLabel: "Change it",
		});
	}

	const { name, start, end, needsVan, isReserve } = type ?? BLANK;
	const form = useStationForm({
		schema: shiftTypeSchema,
		defaults: { name, start, end, needsVan, isReserve },
		async onSubmit(values, changes) {
			const edit = () => editingShiftType(client.store.getState(), type, changes, client.now());
			if (!type) add(values);
			else if (Object.keys(changes).length > 0) {
				// A return would count as a save, and the form would forget what was changed.
				if (!(await agreeToAskAgain(edit()))) throw new Error("Your changes are not saved yet.");
				client.write(edit());
			}
			onClose();
		},
	});

	async function remove() {
		const question = { title: `Delete ${name}?`, confirmLabel: "Delete", destructive: true };
		if (!(await confirm(question))) return;
		client.write(deleting({ ...RESOURCE, label: `Delete the ${name} shift type`, id: type.id }));
		onClose();
	}

	return (
		<FormSheet
			form={form}
			title={type ? `Edit ${name}` : "New shift type"}
			submitLabel="Save shift type"
			onClose={onClose}
			footer={
				type &&
				!isInUse && (
					<Button small label="Delete shift type" variant="destructive" onPress={remove} />
				)
			}
		>
			<TextField form={form} name="name" label="Name" submits />
			<Row wrap gap="md">
				<TimeField form={form} name="start" label="Starts" grow />
				<TimeField form={form} name="end" label="Ends" grow />
			</Row>
			<Txt variant="caption">
				An end at or before the start runs past midnight. New times apply to shifts that have not
				started.
			</Txt>
			<SwitchField
				form={form}
				name="needsVan"
				label="Needs a van"
				caption="Fill vans gives one to everyone on this shift."
			/>
			<SwitchField
				form={form}
				name="isReserve"
				label="Reserve"
				caption="People on this shift are offered as cover when someone declines."
			/>
		</FormSheet>
	);
}
