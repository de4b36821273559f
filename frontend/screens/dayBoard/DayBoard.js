// What Roll Call and Vans share: the day, the summary, the search and the list under them.
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { memo, useCallback, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { Row } from "../../components/Layout.js";
import { RecordList } from "../../components/RecordList.js";
import { SearchBox } from "../../components/SearchBox.js";
import { useAbilities } from "../../store/hooks.js";
import { matchesQuery } from "../../utils/words.js";
import { createArrangement } from "./arrangement.js";
import { ChaseBar } from "./ChaseBar.js";
import { DayBar } from "./DayBar.js";
import { ReadySummary } from "./ReadySummary.js";
import { useOpenSheet } from "./SheetContext.js";
import { SpareVanRow } from "./SpareVanRow.js";
import { useBoard, useDayLoad } from "./useBoard.js";
import { onDay } from "./wording.js";

const NOTHING_LISTED = {
	confirmed: "No one has confirmed yet",
	pending: "No one is waiting",
	declined: "No one has declined",
	noResponse: "No one missed the roll call",
	withoutVan: "Everyone who needs a van has one",
	free: "No van is free",
	short: "There are enough vans",
};

function useEmptyState({ board, filter, query, onClear }) {
	const navigation = useNavigation();
	const maySchedule = useAbilities()("schedule.edit");
	if (board.rows.length === 0) {
		return {
			icon: "calendar-outline",
			title: `No one is scheduled ${onDay(board)}`,
			text: maySchedule
				? "Drivers appear here as soon as they have a shift."
				: "Drivers appear here once a manager gives them a shift.",
			action: maySchedule && {
				label: "Open the schedule",
				onPress: () => navigation.navigate("Schedule"),
			},
		};
	}
	return {
		icon: query ? "search-outline" : "checkmark-done-outline",
		title: query ? `Nothing here matches “${query}”` : NOTHING_LISTED[filter],
		action: { label: "Show everyone", variant: "outlined", onPress: onClear },
	};
}

const Tools = memo(function Tools({ date, query, onQuery, isSorted, onSort }) {
	const openSheet = useOpenSheet();
	const isStaff = useAbilities()("rollCall.run");
	return (
		<Row>
			<SearchBox label="Search by name" value={query} onChange={onQuery} style={styles.search} />
			{isStaff && (
				<>
					<IconButton
						icon="swap-vertical"
						label="Sort again, problems first"
						tone="blue"
						disabled={isSorted}
						onPress={onSort}
					/>
					<IconButton
						icon="print-outline"
						label="Day sheet"
						onPress={() => openSheet("daySheet", { date })}
					/>
				</>
			)}
		</Row>
	);
});

const BoardList = memo(function BoardList(props) {
	const { board, date, filter, onDate, onFilter, priorities, renderRow, lead, Footer } = props;
	const isStaff = useAbilities()("rollCall.run");
	const isFocused = useIsFocused();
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
	const occasion = [board.date, useDeferredValue(sorts), loading, isFocused].join();
	const { arrange } = useMemo(
		() => ({ occasion, arrange: createArrangement(listed, priorities) }),
		[occasion, listed, priorities],
	);
	const { rows, isSorted } = useMemo(() => arrange(board), [arrange, board]);

	// Half of a day would show people as waiting or without a van who are neither.
	const isWhole = !loading && !error && board.rows.length > 0;
	const listsVans = listed === "free";
	const data = useMemo(() => {
		if (!isWhole) return [];
		const all = listsVans ? board.freeVanIds.map((id) => board.vehicles[id]) : rows;
		return sought ? all.filter((each) => matchesQuery(sought, each.name, each.vanName)) : all;
	}, [isWhole, listsVans, board, rows, sought]);
	const renderVan = useCallback((van) => <SpareVanRow van={van} date={board.date} />, [board.date]);

	function showEveryone() {
		setQuery("");
		onFilter("all");
	}

	return (
		<>
			<RecordList
				data={data}
				renderRow={listsVans ? renderVan : renderRow}
				loading={loading}
				error={error}
				onRetry={retry}
				onRefresh={sortAgain}
				empty={useEmptyState({ board, filter: listed, query: sought, onClear: showEveryone })}
				initialNumToRender={10}
				maxToRenderPerBatch={4}
				windowSize={4}
				header={
					<>
						<DayBar date={date} onDate={onDate} />
						{lead}
						{isWhole && (
							<>
								<ReadySummary board={board} filter={filter} onChoose={chooseFilter} />
								<Tools
									date={board.date}
									query={query}
									onQuery={setQuery}
									isSorted={isSorted}
									onSort={sortAgain}
								/>
								{isStaff && listed === "pending" && <ChaseBar board={board} />}
							</>
						)}
					</>
				}
			/>
			{isWhole && Footer && <Footer key={board.date} board={board} />}
		</>
	);
});

// Deferring the board lets React spread a rush of answers over several short tasks.
export function DayBoard(props) {
	return <BoardList board={useDeferredValue(useBoard(props.date))} {...props} />;
}

const styles = StyleSheet.create({ search: { flex: 1 } });
