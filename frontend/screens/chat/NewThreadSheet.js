import { OptionSheet } from "../../components/OptionSheet.js";
import { useRecords, useViewer } from "../../store/hooks.js";
import { compareNames } from "../../utils/compareNames.js";
import { roleLabels } from "../../utils/words.js";
import { useChatNames } from "./useChatNames.js";

const isDriver = ({ role }) => Number(role === "driver");

export function NewThreadSheet(props) {
	const viewer = useViewer();
	const { nameOf } = useChatNames();
	// Staff come first: they are whom a driver is looking for.
	const options = useRecords("users")
		.filter(({ id, active }) => active && id !== viewer?.id)
		.map(({ id, role }) => ({ value: id, role, label: nameOf(id), caption: roleLabels[role] }))
		.sort((a, b) => isDriver(a) - isDriver(b) || compareNames(a.label, b.label))
		.map((option) => ({ ...option, avatar: option.label }));

	return (
		<OptionSheet
			title="New message"
			options={options}
			emptyText="Nobody else has an account yet."
			{...props}
		/>
	);
}
