import { useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { rankedVans } from "../../../rules/vans.js";
import { Button } from "../../components/Button.js";
import { IconButton } from "../../components/IconButton.js";
import { ListRow } from "../../components/ListRow.js";
import { Section } from "../../components/Section.js";
import { Sheet } from "../../components/Sheet.js";
import { Txt } from "../../components/Txt.js";
import { useRecord } from "../../store/hooks.js";
import { selectRecords, selectToday } from "../../store/selectors.js";
import { space } from "../../theme/index.js";
import { VanChip } from "../dayBoard/RowParts.js";
import { selectBoard } from "../dayBoard/useBoard.js";
import { useBoardActions } from "../dayBoard/useBoardActions.js";
import { VanPickerSheet } from "../dayBoard/VanPickerSheet.js";
import { dayTitle, shiftText } from "../dayBoard/wording.js";

function selectDatesOf(state, vehicleId) {
	const dates = ["vanHoldings", "vanAssignments"]
		.flatMap((kind) => selectRecords(state, kind))
		.filter((record) => record.vehicleId === vehicleId && record.date >= selectToday(state))
		.map(({ date }) => date);
	return [...new Set(dates)].sort();
}

// Gives [{ board, row }] for each coming shift that lost the van, replaced since or not.
function useDisplaced(vehicleId) {
	const selectBoards = (state) =>
		selectDatesOf(state, vehicleId).map((date) => selectBoard(state, date));
	return useSelector(selectBoards, shallowEqual).flatMap((board) =>
		board.rows
			.filter((row) => row.lostVehicleId === vehicleId && row.status !== "declined")
			.map((row) => ({ key: row.date + row.id, board, row })),
	);
}

function Offer({ board, row, onBrowse }) {
	const { give } = useBoardActions();
	const best = row.isDisplaced && board.vehicles[rankedVans(board.day, row.id)[0]];
	const shift = `${dayTitle(row)} · ${shiftText(row)}`;
	return (
		<ListRow
			title={row.name}
			caption={row.isDisplaced && !best ? `${shift} · no van is free` : shift}
			trailing={row.vehicleId && <VanChip row={row} />}
			actions={
				<>
					{best && (
						<Button
							small
							label={`Give ${best.name}`}
							aria-label={`Give ${best.name} to ${row.name}, ${dayTitle(row)}`}
							style={styles.offer}
							onPress={() => give(row, best.id)}
						/>
					)}
					<IconButton
						icon="list"
						tone="blue"
						variant="quiet"
						label={`Choose a van for ${row.name}, ${dayTitle(row)}`}
						onPress={onBrowse}
					/>
				</>
			}
		/>
	);
}

function Replacements({ vehicleId, onClose }) {
	const van = useRecord("vehicles", vehicleId);
	const displaced = useDisplaced(vehicleId);
	const [browsedKey, setBrowsedKey] = useState(null);
	const browsed = displaced.find(({ key }) => key === browsedKey);

	if (browsed) {
		const back = () => setBrowsedKey(null);
		return <VanPickerSheet board={browsed.board} subject={browsed.row} onClose={back} />;
	}
	return (
		<Sheet
			title={`Replace ${van.name}`}
			caption="Shifts that have not started lose the van."
			footer={<Button variant="outlined" label="Done" onPress={onClose} />}
			onClose={onClose}
		>
			{displaced.length === 0 ? (
				<Txt tone="quiet">No shift in the coming week had {van.name}.</Txt>
			) : (
				<Section>
					{displaced.map(({ key, board, row }) => (
						<Offer key={key} board={board} row={row} onBrowse={() => setBrowsedKey(key)} />
					))}
				</Section>
			)}
		</Sheet>
	);
}

// After a grounding, offers each displaced driver the best van that is free on their day.
export function ReplacementSheet({ open, ...rest }) {
	return open ? <Replacements {...rest} /> : null;
}

// The label holds a van's name, which may be wider than the row.
const styles = StyleSheet.create({ offer: { flexShrink: 1, marginLeft: space.sm } });
