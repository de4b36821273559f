import { sortNaturally } from "../../../rules/naturalOrder.js";
import { isWorking } from "../../../rules/vans.js";
import { OptionSheet } from "../../components/OptionSheet.js";
import { StatusChip } from "../../components/StatusChip.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useAbilities, useRecords } from "../../store/hooks.js";
import { sortRows } from "./arrangement.js";
import { freedVanOf } from "./board.js";
import { AnswerChip } from "./RowParts.js";
import { useBoardActions } from "./useBoardActions.js";
import { onDay, shiftText } from "./wording.js";

const CONFIRMED_FIRST = [(row) => row.status === "confirmed", (row) => row.status === "pending"];

function reserveOptions(board, declined) {
	const reserves = board.rows.filter((row) => row.isReserve && isWorking(row));
	return sortRows(reserves, CONFIRMED_FIRST).map((row) => ({
		value: row.id,
		label: row.name,
		caption: shiftText(row) + (row.start === declined.start ? "" : " · will be asked again"),
		trailing: <AnswerChip status={row.status} />,
	}));
}

function callInOptions(board, employees) {
	const scheduled = new Set(board.rows.map(({ id }) => id));
	const off = employees.filter(
		({ id, role, status }) => role === "driver" && status === "active" && !scheduled.has(id),
	);
	return sortNaturally(off, ({ fullName }) => fullName).map(({ id, fullName, phone }) => ({
		value: id,
		label: fullName,
		caption: [`Off ${onDay(board)}`, phone].filter(Boolean).join(" · "),
		trailing: <StatusChip label="Call in" icon="call" />,
		isCallIn: true,
	}));
}

export function CoverSheet({ board, subject: declined, onClose }) {
	const { cover } = useBoardActions();
	const confirm = useConfirm();
	const employees = useRecords("employees");
	const mayCallIn = useAbilities()("rollCall.callIn");
	const options = [
		...reserveOptions(board, declined),
		...(mayCallIn ? callInOptions(board, employees) : []),
	];
	const van = freedVanOf(board, declined);

	async function choose(id) {
		const { label: name, isCallIn } = options.find(({ value }) => value === id);
		const question = {
			title: `Has ${name} agreed to work?`,
			text: `They are off ${onDay(board)}. Calling them in records them as confirmed.`,
			confirmLabel: "Call in",
		};
		if (isCallIn && !(await confirm(question))) return;
		onClose();
		cover(declined, { id, name });
	}

	return (
		<OptionSheet
			title={`Cover for ${declined.name}`}
			caption={`${shiftText(declined)} ${onDay(board)}${van ? `. ${van.name} goes with it.` : ""}`}
			options={options}
			emptyText={
				mayCallIn
					? "No reserve is left and no driver is off that day."
					: "No reserve is left. An owner or a manager can call in someone who is off."
			}
			onChoose={choose}
			onClose={onClose}
		/>
	);
}
