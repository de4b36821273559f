import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { ListRow } from "../../components/ListRow.js";
import { Section } from "../../components/Section.js";
import { useAbilities } from "../../store/hooks.js";
import { longDate } from "../../utils/dates.js";
import { ReadySummary } from "../dayBoard/ReadySummary.js";
import { useBoard } from "../dayBoard/useBoard.js";
import { dayTitle, onDay } from "../dayBoard/wording.js";

const VAN_FILTERS = ["withoutVan", "free", "short"];

// With `untilStarted`, the day shows only while one of its shifts has yet to start.
export function DayOutlook({ date, untilStarted }) {
	const navigation = useNavigation();
	const maySchedule = useAbilities()("schedule.edit");
	const board = useBoard(date);
	const open = useCallback(
		(filter) =>
			navigation.navigate(VAN_FILTERS.includes(filter) ? "Vans" : "RollCall", { date, filter }),
		[navigation, date],
	);
	if (untilStarted && board.rows.every(({ started }) => started)) return null;

	const isEmpty = board.rows.length === 0;
	return (
		<Section plain={!isEmpty} title={`${dayTitle(board)} · ${longDate(date)}`}>
			{isEmpty ? (
				<ListRow
					icon="calendar-outline"
					tone="neutral"
					title={`No one is scheduled ${onDay(board)}`}
					caption={maySchedule ? "Open the schedule" : "A manager makes the schedule"}
					chevron={maySchedule}
					onPress={maySchedule ? () => navigation.navigate("Schedule") : undefined}
				/>
			) : (
				<ReadySummary board={board} onChoose={open} />
			)}
		</Section>
	);
}
