import { OptionSheet } from "../../components/OptionSheet.js";
import { useNotify } from "../../context/NotifyContext.js";
import { saveTextFile } from "../../services/device/exportFile";
import { printPage } from "../../services/device/printPage";
import { useOrganisation } from "../../store/hooks.js";
import { CSV_TYPE } from "../../utils/csv.js";
import { longDate } from "../../utils/dates.js";
import { daySheetCsv, daySheetPage } from "./daySheet.js";

const FORMS = [
	{ value: "print", label: "Print", caption: "On paper or as a PDF", icon: "print-outline" },
	{ value: "csv", label: "Save as CSV", caption: "For a spreadsheet", icon: "grid-outline" },
];

export function DaySheetChoice({ board, onClose }) {
	const notify = useNotify();
	const { name: stationName } = useOrganisation();

	const make = {
		print: () => printPage(daySheetPage(board, stationName)),
		csv: () =>
			saveTextFile({
				name: `day-sheet-${board.date}.csv`,
				text: daySheetCsv(board),
				mimeType: CSV_TYPE,
			}),
	};

	// The sheet closes last, as iOS shows no dialog over one that is going away.
	const choose = (form) =>
		make[form]()
			.catch(({ message }) => notify(`The day sheet was not made: ${message}`, { tone: "red" }))
			.finally(onClose);

	return (
		<OptionSheet
			title="Day sheet"
			caption={`${longDate(board.date)}: driver, shift, answer, van and plate`}
			options={FORMS}
			onChoose={choose}
			onClose={onClose}
		/>
	);
}
