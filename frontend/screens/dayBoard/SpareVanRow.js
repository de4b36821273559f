import { isOffTheRoad } from "../../../rules/vans.js";
import { ListRow } from "../../components/ListRow.js";
import { StatusChip } from "../../components/StatusChip.js";
import { useOpenIncidents } from "../incidents/useOpenIncidents.js";
import { VAN_LOOKS } from "./RowParts.js";
import { useOpenSheet } from "./SheetContext.js";
import { vanCaption } from "./wording.js";

// A van that no one holds that day. Pressing it asks who should have it.
export function SpareVanRow({ van, date }) {
	const openSheet = useOpenSheet();
	const caption = vanCaption(van, useOpenIncidents()[van.id]);
	const look = VAN_LOOKS[van.status];
	return (
		<ListRow
			title={van.name}
			caption={caption}
			label={`${van.name}, ${look.label ?? "Free"}, ${caption}`}
			disabled={isOffTheRoad(van)}
			trailing={look.label && <StatusChip {...look} />}
			onPress={() => openSheet("spareVan", { date, id: van.id })}
		/>
	);
}
