import { isOffTheRoad, isWorking } from "../../../rules/vans.js";
import { OptionSheet } from "../../components/OptionSheet.js";
import { sortRows } from "./arrangement.js";
import { holderOf, rowOf } from "./board.js";
import { AnswerChip } from "./RowParts.js";
import { useBoardActions } from "./useBoardActions.js";
import { useMaintenanceCheck } from "./useMaintenanceCheck.js";
import { dayTitle, shiftText, vanStateText } from "./wording.js";

const NEED_FIRST = [
	(row) => row.lacksVan && row.status === "confirmed",
	(row) => row.lacksVan,
	(row) => !row.vehicleId,
];

function obstacleTo(board, van) {
	if (isOffTheRoad(van)) return `${vanStateText(van.name, van.status)}.`;
	const holder = holderOf(board, van.id);
	return holder && `${van.name} is taken: ${holder.name} has it.`;
}

export function SpareVanSheet({ board, subject: van, onClose }) {
	const { give } = useBoardActions();
	const mayGive = useMaintenanceCheck();
	const obstacle = obstacleTo(board, van);
	const working = obstacle ? [] : board.rows.filter(isWorking);

	async function choose(id) {
		const row = rowOf(board, id);
		if (!(await mayGive(van, row.name))) return;
		onClose();
		give(row, van.id);
	}

	return (
		<OptionSheet
			title={`Who gets ${van.name}?`}
			caption={`${dayTitle(board)} · ${van.plate}`}
			options={sortRows(working, NEED_FIRST).map((row) => ({
				value: row.id,
				label: row.name,
				caption: `${shiftText(row)} · ${row.vehicleId ? `has ${row.vanName}` : "no van"}`,
				trailing: <AnswerChip status={row.status} />,
			}))}
			emptyText={obstacle ?? "No one is working that day."}
			onChoose={choose}
			onClose={onClose}
		/>
	);
}
