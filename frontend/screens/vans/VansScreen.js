import { useDeferredValue } from "react";
import { TopPage } from "../../components/TopPage.js";
import { longDate } from "../../utils/dates.js";
import { VANS_FIRST } from "../dayBoard/arrangement.js";
import { BoardSheets } from "../dayBoard/BoardSheets.js";
import { DayBoard } from "../dayBoard/DayBoard.js";
import { SidePane } from "../dayBoard/SidePane.js";
import { useBoardParams } from "../dayBoard/useBoardParams.js";
import { AssignmentRow } from "./AssignmentRow.js";
import { FillBar } from "./FillBar.js";
import { Yard } from "./Yard.js";

const renderRow = (row) => <AssignmentRow row={row} />;

export function VansScreen(props) {
	const view = useBoardParams(props);
	// The day's name answers a step at once, and what belongs to that day follows.
	const date = useDeferredValue(view.date);
	return (
		<TopPage title="Vans" caption={longDate(view.date)} width="full" scroll={false}>
			<BoardSheets>
				<SidePane width={300} beside={<Yard date={date} />}>
					<DayBoard
						{...view}
						priorities={VANS_FIRST}
						renderRow={renderRow}
						footer={<FillBar key={date} date={date} />}
					/>
				</SidePane>
			</BoardSheets>
		</TopPage>
	);
}
