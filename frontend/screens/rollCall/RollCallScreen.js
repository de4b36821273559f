import { useDeferredValue, useMemo } from "react";
import { dayRowId } from "../../../rules/ids.js";
import { TopPage } from "../../components/TopPage.js";
import { useAbilities, useRecord, useViewer } from "../../store/hooks.js";
import { longDate } from "../../utils/dates.js";
import { ANSWERS_FIRST } from "../dayBoard/arrangement.js";
import { BoardSheets } from "../dayBoard/BoardSheets.js";
import { DayBoard } from "../dayBoard/DayBoard.js";
import { useBoardParams } from "../dayBoard/useBoardParams.js";
import { AnswerCard } from "../home/AnswerCard.js";
import { ColleagueRow } from "./ColleagueRow.js";
import { RollCallRow } from "./RollCallRow.js";
import { WithDayChat } from "./WithDayChat.js";

const FOR_STAFF = { priorities: ANSWERS_FIRST, renderRow: (row) => <RollCallRow row={row} /> };
const FOR_DRIVERS = { renderRow: (row) => <ColleagueRow row={row} /> };

export function RollCallScreen(props) {
	const view = useBoardParams(props);
	// The day's name answers a step at once, and what belongs to that day follows.
	const date = useDeferredValue(view.date);
	const isStaff = useAbilities()("rollCall.run");
	const ownShift = useRecord(
		"scheduleEntries",
		dayRowId("scheduleEntries", date, useViewer()?.employeeId),
	);
	// Staff who also drive answer here too.
	const answers = !isStaff || Boolean(ownShift);
	const lead = useMemo(() => answers && <AnswerCard date={date} />, [answers, date]);

	return (
		<TopPage title="Roll Call" caption={longDate(view.date)} width="full" scroll={false}>
			<BoardSheets>
				<WithDayChat date={date}>
					<DayBoard {...view} {...(isStaff ? FOR_STAFF : FOR_DRIVERS)} lead={lead} />
				</WithDayChat>
			</BoardSheets>
		</TopPage>
	);
}
