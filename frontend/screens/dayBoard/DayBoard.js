// What Roll Call and Vans share: the day, the summary, the search and the list under them.
// The list holds ids, and its rows and header read the board from contexts, so that an answer
// or a tap renders its own row and the summary, and never the list.
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { matchesQuery } from "../../utils/words.js";
import { createArrangement } from "./arrangement.js";
import { BoardList } from "./BoardList.js";
import { useDayLoad } from "./useBoard.js";
import { usePacedBoard } from "./usePacedBoard.js";
import { PacedContext, ViewContext } from "./ViewContext.js";

// Keeps a list's identity while it holds the same ids.
function useSameIds(ids) {
	const text = JSON.stringify(ids);
	return useMemo(() => JSON.parse(text), [text]);
}

// The rows are sorted anew whenever `occasion` changes.
function useArrangement(board, filter, priorities, occasion) {
	const { arrange } = useMemo(
		() => ({ occasion, arrange: createArrangement(filter, priorities) }),
		[occasion, filter, priorities],
	);
	return useMemo(() => arrange(board), [arrange, board]);
}

export function DayBoard(props) {
	const { date, filter, onFilter, priorities, renderRow, footer } = props;
	const paced = usePacedBoard(date);
	const { board, visit } = paced;
	const { loading, error, retry } = useDayLoad(board.date);
	const [query, setQuery] = useState("");
	const [sorts, setSorts] = useState(0);
	const sortAgain = useCallback(() => setSorts((count) => count + 1), []);
	const chooseFilter = useCallback(
		(name) => {
			onFilter(name);
			sortAgain();
		},
		[onFilter, sortAgain],
	);

	// The control that was pressed answers at once; the rows follow.
	const listed = useDeferredValue(filter);
	const sought = useDeferredValue(query);
	const sorted = useDeferredValue(sorts);
	const occasion = useMemo(() => [visit, sorted, loading], [visit, sorted, loading]);
	const { ids, isSorted } = useArrangement(board, listed, priorities, occasion);

	// Half of a day would show people as waiting or without a van who are neither.
	const isWhole = !loading && !error && board.rows.length > 0;
	const listsVans = listed === "free";
	function isSought(id) {
		const { name, vanName } = listsVans ? board.vehicles[id] : board.byId.get(id);
		return !sought || matchesQuery(sought, name, vanName);
	}
	const shownIds = useSameIds(isWhole ? (listsVans ? board.freeVanIds : ids).filter(isSought) : []);

	const view = {
		...props,
		board,
		chooseFilter,
		listed,
		query,
		setQuery,
		isSorted,
		sortAgain,
		isWhole,
	};
	return (
		<ViewContext value={view}>
			<PacedContext value={paced}>
				<BoardList
					ids={shownIds}
					renderRow={renderRow}
					loading={loading}
					error={error}
					onRetry={error ? retry : undefined}
					onRefresh={sortAgain}
				/>
			</PacedContext>
			{isWhole && footer}
		</ViewContext>
	);
}
