import { useNavigation } from "@react-navigation/native";
import { isWorking } from "../../../rules/vans.js";
import { IconButton } from "../../components/IconButton.js";
import { CrewRow } from "../dayBoard/CrewRow.js";
import { CoverButton, FreeVanButton } from "../dayBoard/RowButtons.js";
import { useOpenSheet } from "../dayBoard/SheetContext.js";
import { useBoardActions } from "../dayBoard/useBoardActions.js";
import { incidentsText, notesOf } from "../dayBoard/wording.js";
import { useOpenIncidents } from "../incidents/useOpenIncidents.js";

function VanActions({ row, incidents }) {
	const navigation = useNavigation();
	const openSheet = useOpenSheet();
	return (
		<>
			{row.holdsIdleVan && <FreeVanButton row={row} />}
			{row.vehicleId && !row.holdsIdleVan && (
				<IconButton
					icon={incidents > 0 ? "warning" : "warning-outline"}
					tone={incidents > 0 ? "amber" : "quiet"}
					variant="quiet"
					label={`Log an incident on ${row.vanName}`}
					onPress={() => navigation.navigate("IncidentForm", { vehicleId: row.vehicleId })}
				/>
			)}
			<IconButton
				icon="list"
				tone="blue"
				variant="quiet"
				label={`Choose a van for ${row.name}`}
				onPress={() => openSheet("van", row)}
			/>
		</>
	);
}

export function AssignmentRow({ row }) {
	const { cycle } = useBoardActions();
	const openSheet = useOpenSheet();
	const incidents = useOpenIncidents()[row.vehicleId];
	const notes = notesOf(row);

	if (!isWorking(row)) {
		return (
			<CrewRow
				row={row}
				notes={notes}
				onPress={() => openSheet("driver", row)}
				actions={
					row.needsCover ? <CoverButton row={row} /> : row.vehicleId && <FreeVanButton row={row} />
				}
			/>
		);
	}
	return (
		<CrewRow
			row={row}
			notes={incidents > 0 ? [{ text: incidentsText(incidents), tone: "amber" }, ...notes] : notes}
			hint={row.vehicleId ? "Give the next free van" : "Give the best free van"}
			// With no van free, the list shows where they all are and offers a swap.
			onPress={() => cycle(row) || openSheet("van", row)}
			actions={<VanActions row={row} incidents={incidents} />}
		/>
	);
}
