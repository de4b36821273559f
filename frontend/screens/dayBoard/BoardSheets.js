import { useCallback, useEffect, useState } from "react";
import { VanStatusSheet } from "../fleet/VanStatusSheet.js";
import { ReplacementSheet } from "../vans/ReplacementSheet.js";
import { rowOf } from "./board.js";
import { CoverSheet } from "./CoverSheet.js";
import { DaySheetChoice } from "./DaySheetChoice.js";
import { DriverSheet } from "./DriverSheet.js";
import { SheetContext, useOpenSheet } from "./SheetContext.js";
import { SpareVanSheet } from "./SpareVanSheet.js";
import { useBoard } from "./useBoard.js";
import { VanPickerSheet } from "./VanPickerSheet.js";

const always = () => true;
const vanOf = (board, id) => board.vehicles[id];

function StatusThenReplacement({ board, subject: { id }, onClose }) {
	const openSheet = useOpenSheet();
	const replace = () => openSheet("replacement", { date: board.date, id });
	return <VanStatusSheet open vehicleId={id} onClose={onClose} onOffTheRoad={replace} />;
}

const Replacement = ({ subject, onClose }) => (
	<ReplacementSheet open vehicleId={subject.id} onClose={onClose} />
);

// `about` finds the sheet's subject on the board. A sheet closes when a colleague settles it.
const SHEETS = {
	driver: { Part: DriverSheet, about: rowOf },
	cover: { Part: CoverSheet, about: rowOf, isCalledFor: (row) => row.needsCover },
	van: { Part: VanPickerSheet, about: rowOf, isCalledFor: (row) => row.status !== "declined" },
	spareVan: { Part: SpareVanSheet, about: vanOf },
	vanStatus: { Part: StatusThenReplacement, about: vanOf },
	replacement: { Part: Replacement, about: vanOf },
	daySheet: { Part: DaySheetChoice, about: (board) => board },
};

function OpenSheet({ name, date, id, onClose }) {
	const board = useBoard(date);
	const { Part, about, isCalledFor = always } = SHEETS[name];
	const subject = about(board, id);
	const isShown = Boolean(subject && isCalledFor(subject));
	useEffect(() => {
		if (!isShown) onClose();
	}, [isShown, onClose]);
	return isShown ? <Part board={board} subject={subject} onClose={onClose} /> : null;
}

// Holds the open sheet above the list, so that opening one renders no row.
export function BoardSheets({ children }) {
	const [sheet, setSheet] = useState(null);
	const openSheet = useCallback((name, { date, id }) => setSheet({ name, date, id }), []);
	const close = useCallback(() => setSheet(null), []);
	return (
		<SheetContext value={openSheet}>
			{children}
			{sheet && <OpenSheet {...sheet} onClose={close} />}
		</SheetContext>
	);
}
