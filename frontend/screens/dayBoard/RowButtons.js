import { Button } from "../../components/Button.js";
import { useOpenSheet } from "./SheetContext.js";
import { useBoardActions } from "./useBoardActions.js";

export function CoverButton({ row }) {
	const openSheet = useOpenSheet();
	return (
		<Button
			small
			variant="destructive"
			label="Cover"
			aria-label={`Cover for ${row.name}`}
			onPress={() => openSheet("cover", row)}
		/>
	);
}

export function FreeVanButton({ row }) {
	const { give } = useBoardActions();
	return (
		<Button
			small
			variant="outlined"
			label="Free van"
			aria-label={`Free van ${row.vanName} from ${row.name}`}
			onPress={() => give(row, null)}
		/>
	);
}
