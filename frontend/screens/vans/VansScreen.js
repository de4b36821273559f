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
	return (
		<TopPage title="Vans" caption={longDate(view.date)} width="full" scroll={false}>
			<BoardSheets>
				<SidePane width={300} beside={<Yard date={view.date} />}>
					<DayBoard
						{...view}
						priorities={VANS_FIRST}
						renderRow={renderRow}
						footer={<FillBar key={view.date} date={view.date} />}
					/>
				</SidePane>
			</BoardSheets>
		</TopPage>
	);
}
