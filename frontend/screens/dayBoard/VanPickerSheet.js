import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Column, Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { SearchBox } from "../../components/SearchBox.js";
import { Sheet } from "../../components/Sheet.js";
import { StatusChip } from "../../components/StatusChip.js";
import { Txt } from "../../components/Txt.js";
import { space } from "../../theme/index.js";
import { scrollerProps } from "../../utils/platform.js";
import { matchesQuery } from "../../utils/words.js";
import { VAN_STATUSES } from "../fleet/vanStatuses.js";
import { useOpenIncidents } from "../incidents/useOpenIncidents.js";
import { useOpenSheet } from "./SheetContext.js";
import { useBoardActions } from "./useBoardActions.js";
import { useMaintenanceCheck } from "./useMaintenanceCheck.js";
import { vanChoices } from "./vanChoices.js";
import { dayTitle, shiftText, vanCaption } from "./wording.js";

function chipOf({ van, standing, isUsual }) {
	if (standing === "taken") return { label: "taken", icon: "person", tone: "neutral" };
	if (van.status !== "active") return VAN_STATUSES[van.status];
	if (standing === "held") return { label: "Assigned", icon: "checkmark", tone: "blue" };
	return isUsual ? { label: "Usual van", icon: "star", tone: "green" } : null;
}

function VanChoice({ choice, incidents, onChoose, onSwap }) {
	const { van, holder, standing } = choice;
	const chip = chipOf(choice);
	const isTaken = standing === "taken";
	const caption = isTaken
		? `${holder.name} has it${choice.isUsual ? " · usual van" : ""}`
		: vanCaption(van, incidents);
	return (
		<ListRow
			title={van.name}
			caption={caption}
			label={[van.name, chip?.label, caption].filter(Boolean).join(", ")}
			disabled={standing === "offTheRoad"}
			trailing={chip && <StatusChip {...chip} />}
			actions={
				isTaken && (
					<Button
						small
						variant="outlined"
						label="Swap"
						aria-label={`Swap ${van.name} with ${holder.name}`}
						onPress={() => onSwap(choice)}
					/>
				)
			}
			onPress={() => onChoose(choice)}
		/>
	);
}

function VanList({ board, row, onChoose, onSwap }) {
	const incidents = useOpenIncidents();
	const [query, setQuery] = useState("");
	const choices = vanChoices(board, row).filter(
		({ van, holder }) => !query || matchesQuery(query, van.name, van.plate, holder?.name),
	);

	return (
		<>
			<SearchBox label="Search vans" value={query} onChange={setQuery} style={styles.inset} />
			<FlatList
				{...scrollerProps}
				data={choices}
				initialNumToRender={9}
				maxToRenderPerBatch={5}
				windowSize={3}
				renderItem={({ item }) => (
					<VanChoice
						choice={item}
						incidents={incidents[item.id]}
						onChoose={onChoose}
						onSwap={onSwap}
					/>
				)}
				ListEmptyComponent={
					<Txt tone="quiet" center style={styles.nothing}>
						{query ? `No van matches “${query}”.` : "There are no vans yet. Add them under Fleet."}
					</Txt>
				}
			/>
		</>
	);
}

export function VanPickerSheet({ board, subject: row, onClose }) {
	const { give, swap } = useBoardActions();
	// Absent when Fleet opens this list, away from a board.
	const openSheet = useOpenSheet();
	const mayGive = useMaintenanceCheck();
	const [refusal, setRefusal] = useState(null);

	function settle(action, vehicleId) {
		onClose();
		action(row, vehicleId);
	}

	async function choose({ van, holder, standing }) {
		if (standing === "held") onClose();
		else if (holder) setRefusal(`${van.name} is taken: ${holder.name} has it. Use Swap to trade.`);
		else if (await mayGive(van, row.name)) settle(give, van.id);
	}

	async function trade({ van, holder }) {
		const isAgreed =
			(await mayGive(van, row.name)) && (await mayGive(board.vehicles[row.vehicleId], holder.name));
		if (isAgreed) settle(swap, van.id);
	}

	return (
		<Sheet
			scroll={false}
			title={`Van for ${row.name}`}
			caption={`${dayTitle(row)} · ${shiftText(row)}`}
			onClose={onClose}
			footer={
				row.vehicleId && (
					<Row>
						<Button
							small
							variant="outlined"
							label={`Free ${row.vanName}`}
							style={styles.half}
							onPress={() => settle(give, null)}
						/>
						{openSheet && (
							<Button
								small
								variant="outlined"
								label={`Status of ${row.vanName}`}
								style={styles.half}
								onPress={() => openSheet("vanStatus", { date: row.date, id: row.vehicleId })}
							/>
						)}
					</Row>
				)
			}
		>
			<VanList board={board} row={row} onChoose={choose} onSwap={trade} />
			{refusal && (
				<Column style={styles.inset}>
					<Notice tone="red" text={refusal} />
				</Column>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	inset: { marginHorizontal: space.lg },
	half: { flex: 1 },
	nothing: { padding: space.xxl },
});
