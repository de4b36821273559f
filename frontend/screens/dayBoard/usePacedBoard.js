import { useIsFocused } from "@react-navigation/native";
import { startTransition, useEffect, useRef, useState } from "react";
import { useClient } from "../../store/hooks.js";
import { readBoard } from "./useBoard.js";

const FEW_ROWS = 3;

const isSmallStep = (from, to) =>
	from.date === to.date &&
	to.rows.filter((row) => row !== from.byId.get(row.id)).length <= FEW_ROWS;

// The board for a list to draw. A tap renders at once; a rush, a Fill or another day renders as
// a transition, which React spreads over short tasks. Gives { board, visit }, where `visit` is
// new each time that the user comes to the screen or to another day.
export function usePacedBoard(date) {
	const client = useClient();
	const isFocused = useIsFocused();
	const [paced, setPaced] = useState(() => ({ board: readBoard(client, date), visit: null }));
	const drawn = useRef(paced.board);
	useEffect(() => {
		drawn.current = paced.board;
	}, [paced]);

	useEffect(() => {
		if (!isFocused) return undefined;
		const visit = {};
		let latest = null;
		function follow() {
			const board = readBoard(client, date);
			if (board === latest) return;
			const isUrgent = latest && isSmallStep(drawn.current, board);
			latest = board;
			if (isUrgent) setPaced({ board, visit });
			else startTransition(() => setPaced({ board, visit }));
		}
		follow();
		return client.store.subscribe(follow);
	}, [client, date, isFocused]);

	return paced;
}
