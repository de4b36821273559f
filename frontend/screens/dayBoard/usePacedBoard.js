import { useFocusEffect } from "@react-navigation/native";
import { startTransition, useCallback, useEffect, useRef, useState } from "react";
import { useClient } from "../../store/hooks.js";
import { readBoard } from "./useBoard.js";

const FEW_ROWS = 3;

// The board for a list to draw. It changes in a transition, which React spreads over short tasks,
// so a rush or a Fill never blocks a tap. Gives { board, visit, pace }, where `visit` is new each
// time that the user comes to the screen or to another day, and `pace` is for usePacedRow().
export function usePacedBoard(date) {
	const client = useClient();
	const steps = useRef(0);
	const [paced, setPaced] = useState(() => ({
		board: readBoard(client, date),
		visit: null,
		pace: { step: 0, drawnRows: new Map() },
	}));
	const { drawnRows } = paced.pace;

	const followStore = useCallback(() => {
		const visit = {};
		let last = null;
		function follow() {
			const board = readBoard(client, date);
			if (board === last) return;
			const step = ++steps.current;
			const changed = last ? board.rows.filter((row) => row !== last.byId.get(row.id)) : [];
			last = board;
			if (changed.length <= FEW_ROWS) {
				for (const row of changed) drawnRows.get(row.id)?.({ row, step });
			}
			startTransition(() => setPaced({ board, visit, pace: { step, drawnRows } }));
		}
		follow();
		return client.store.subscribe(follow);
	}, [client, date, drawnRows]);
	useFocusEffect(followStore);

	return paced;
}

// One row of that board. After a tap it changes at once, ahead of the rest.
export function usePacedRow({ board, pace: { step, drawnRows } }, id) {
	const [ahead, setAhead] = useState(null);
	useEffect(() => {
		drawnRows.set(id, setAhead);
		return () => drawnRows.delete(id);
	}, [drawnRows, id]);
	return ahead?.step > step ? ahead.row : board.byId.get(id);
}
