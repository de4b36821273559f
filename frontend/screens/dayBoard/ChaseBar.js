import { Notice } from "../../components/Notice.js";
import { useNotify } from "../../context/NotifyContext.js";
import { copyText } from "../../services/device/shareText.js";
import { plural } from "../../utils/words.js";
import { sortRows } from "./arrangement.js";

export function ChaseBar({ board }) {
	const notify = useNotify();
	const waiting = board.rows.filter(({ status }) => status === "pending");
	const unreachable = waiting.filter(({ hasAccount }) => !hasAccount).length;

	function copyNames() {
		const names = sortRows(waiting).map(({ name }) => name);
		copyText(names.join(", ")).then(
			() => notify(`${plural(names.length, "name")} copied`),
			({ message }) => notify(message, { tone: "red" }),
		);
	}

	return (
		<Notice
			icon="megaphone-outline"
			title={`${waiting.length} to chase`}
			text={unreachable > 0 ? `${unreachable} with no account` : "All can answer in the app"}
			action={{
				label: "Copy names",
				icon: "copy-outline",
				disabled: waiting.length === 0,
				onPress: copyNames,
			}}
		/>
	);
}
