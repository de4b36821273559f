import { Button } from "../../components/Button.js";
import { ContactLinks } from "../dayBoard/ContactLinks.js";
import { CrewRow } from "../dayBoard/CrewRow.js";
import { CoverButton, FreeVanButton } from "../dayBoard/RowButtons.js";
import { useOpenSheet } from "../dayBoard/SheetContext.js";
import { notesOf } from "../dayBoard/wording.js";

// The one thing that would settle this row.
function NextStep({ row }) {
	const openSheet = useOpenSheet();
	if (row.needsCover) return <CoverButton row={row} />;
	if (row.holdsIdleVan) return <FreeVanButton row={row} />;
	if (row.isDisplaced) {
		return (
			<Button
				small
				variant="outlined"
				label="Replace"
				aria-label={`Replace ${row.lostVanName} for ${row.name}`}
				onPress={() => openSheet("van", row)}
			/>
		);
	}
	const isUnanswered = row.status === "pending" || row.status === "noResponse";
	return isUnanswered && <ContactLinks name={row.name} phone={row.phone} />;
}

export function RollCallRow({ row }) {
	const openSheet = useOpenSheet();
	return (
		<CrewRow
			row={row}
			notes={notesOf(row)}
			onPress={() => openSheet("driver", row)}
			actions={<NextStep row={row} />}
		/>
	);
}
