import { memo, useContext } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { Row } from "../../components/Layout.js";
import { SearchBox } from "../../components/SearchBox.js";
import { useAbilities } from "../../store/hooks.js";
import { ChaseBar } from "./ChaseBar.js";
import { DayBar } from "./DayBar.js";
import { ReadySummary } from "./ReadySummary.js";
import { useOpenSheet } from "./SheetContext.js";
import { ViewContext } from "./ViewContext.js";

const Tools = memo(function Tools({ date, isStaff, query, onQuery, isSorted, onSort }) {
	const openSheet = useOpenSheet();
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

export function BoardHeader() {
	const view = useContext(ViewContext);
	const { board } = view;
	const isStaff = useAbilities()("rollCall.run");
	return (
		<>
			<DayBar date={view.date} onDate={view.onDate} />
			{view.lead}
			{view.isWhole && (
				<>
					<ReadySummary board={board} filter={view.filter} onChoose={view.chooseFilter} />
					<Tools
						date={board.date}
						isStaff={isStaff}
						query={view.query}
						onQuery={view.setQuery}
						isSorted={view.isSorted}
						onSort={view.sortAgain}
					/>
					{isStaff && view.listed === "pending" && <ChaseBar board={board} />}
				</>
			)}
		</>
	);
}

const styles = StyleSheet.create({ search: { flex: 1 } });
