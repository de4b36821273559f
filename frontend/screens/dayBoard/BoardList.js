import { memo, useCallback, useContext, useMemo } from "react";
import { RecordList } from "../../components/RecordList.js";
import { useIsWide } from "../../theme/index.js";
import { BoardHeader } from "./BoardHeader.js";
import { NothingListed } from "./NothingListed.js";
import { SpareVanRow } from "./SpareVanRow.js";
import { usePacedRow } from "./usePacedBoard.js";
import { PacedContext } from "./ViewContext.js";

const HEADER = <BoardHeader />;
const itself = (id) => id;

// `id` is a person's, or a free van's.
function Entry({ id, renderRow }) {
	const paced = useContext(PacedContext);
	const { board } = paced;
	const row = usePacedRow(paced, id);
	const person = useMemo(() => row && renderRow(row), [row, renderRow]);
	return person ?? <SpareVanRow van={board.vehicles[id]} date={board.date} />;
}

export const BoardList = memo(function BoardList({ ids, renderRow, ...rest }) {
	const isWide = useIsWide();
	const renderEntry = useCallback((id) => <Entry id={id} renderRow={renderRow} />, [renderRow]);
	return (
		<RecordList
			data={ids}
			keyOf={itself}
			renderRow={renderEntry}
			header={HEADER}
			footer={ids.length === 0 && !rest.loading && !rest.error && <NothingListed />}
			initialNumToRender={10}
			maxToRenderPerBatch={3}
			// A flick travels further than a wheel does.
			windowSize={isWide ? 2 : 3}
			{...rest}
		/>
	);
});
