import { useCallback, useEffect, useRef, useState } from "react";
import { useClient } from "../../store/hooks.js";
import { selectTable } from "../../store/selectors.js";
import { cellContents, clearing, scheduling } from "./scheduleWrites.js";
import { cautionFor } from "./ShiftSheet.js";

function setCell(client, cell, type) {
	const state = client.store.getState();
	if (!type) return client.write(clearing(state, cell));
	const { shift } = cellContents(state, cell);
	const isSame =
		shift?.shiftTypeId === type.id && shift.start === type.start && shift.end === type.end;
	if (!isSame) client.write(scheduling(state, cell, type, client.now()));
}

// A tap opens the cell's sheet. With a `quickType` it sets or clears that shift at once, unless
// there is something to read first.
export function useCellEditing(quickType) {
	const client = useClient();
	const [openCell, setOpenCell] = useState(null);
	// Every cell holds pressCell, so a new one would render the whole grid.
	const quick = useRef(quickType);
	useEffect(() => {
		quick.current = quickType;
	}, [quickType]);

	const pressCell = useCallback(
		(cell) => {
			const state = client.store.getState();
			const contents = cellContents(state, cell);
			const person = selectTable(state, "employees")[cell.employeeId];
			const type = quick.current;
			if (!type || cautionFor(person, contents)) setOpenCell(cell);
			else setCell(client, cell, contents.shift?.shiftTypeId === type.id ? null : type);
		},
		[client],
	);

	const close = () => setOpenCell(null);
	function choose(type) {
		setCell(client, openCell, type);
		close();
	}

	return { openCell, pressCell, choose, close };
}
