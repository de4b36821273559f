import { mayOverride } from "../../../rules/abilities.js";
import { isWorking } from "../../../rules/vans.js";
import { Button } from "../../components/Button.js";
import { Column, Row } from "../../components/Layout.js";
import { FilterPills } from "../../components/FilterPills.js";
import { Section } from "../../components/Section.js";
import { Sheet } from "../../components/Sheet.js";
import { Txt } from "../../components/Txt.js";
import { useOrganisation, useViewer } from "../../store/hooks.js";
import { useRoomFor } from "../../theme/index.js";
import { ContactLinks } from "./ContactLinks.js";
import { AnswerChip, Notes } from "./RowParts.js";
import { useOpenSheet } from "./SheetContext.js";
import { useBoardActions } from "./useBoardActions.js";
import { ANSWER_LOOKS, answerSource, dayTitle, notesOf, shiftText } from "./wording.js";

function AnswerChoice({ row, onClose }) {
	const { override } = useBoardActions();
	const openSheet = useOpenSheet();
	// Once the shift has started, waiting and no response are the same thing.
	const options = Object.entries(ANSWER_LOOKS)
		.filter(([status]) => status !== "pending" || !row.started)
		.map(([value, { label, icon }]) => ({ value, label, icon }));

	function choose(status) {
		if (status === "declined") return openSheet("decline", row);
		onClose();
		if (status !== row.status) override(row, { status });
	}

	return (
		<FilterPills
			wrap
			label="Set the answer"
			options={options}
			value={row.status}
			onChange={choose}
		/>
	);
}

function VanAndPhone({ row }) {
	const room = useRoomFor(100);
	const openSheet = useOpenSheet();
	return (
		<>
			{isWorking(row) && (
				<Section plain title="Van">
					<Row wrap>
						<Column style={room}>
							<Txt>{row.vehicleId ? `${row.vanName} · ${row.plate}` : "No van"}</Txt>
						</Column>
						<Button
							small
							variant="outlined"
							label={row.vehicleId ? "Change van" : "Choose a van"}
							onPress={() => openSheet("van", row)}
						/>
					</Row>
				</Section>
			)}
			<Section plain title="Phone">
				<Row>
					<Column grow>
						<Txt selectable>{row.phone || "No number on file"}</Txt>
					</Column>
					<ContactLinks name={row.name} phone={row.phone} variant="outlined" />
				</Row>
			</Section>
		</>
	);
}

export function DriverSheet({ subject: row, onClose }) {
	const openSheet = useOpenSheet();
	const overrides = mayOverride(useViewer()?.role, useOrganisation());
	const source = answerSource(row);
	const notes = notesOf(row).filter(({ text }) => text !== source);

	return (
		<Sheet title={row.name} caption={`${dayTitle(row)} · ${shiftText(row)}`} onClose={onClose}>
			<Notes notes={notes} />
			<Section plain title="Answer">
				{overrides ? (
					<AnswerChoice row={row} onClose={onClose} />
				) : (
					<Row>
						<AnswerChip status={row.status} />
					</Row>
				)}
				{source && <Txt variant="caption">{source}</Txt>}
				{!overrides && (
					<Txt variant="caption">
						Dispatchers may record answers taken by phone once the owner turns that on in Settings.
					</Txt>
				)}
			</Section>
			{row.needsCover && <Button label="Find cover" onPress={() => openSheet("cover", row)} />}
			<VanAndPhone row={row} />
		</Sheet>
	);
}
