import { memo, useCallback, useDeferredValue, useMemo } from "react";
import { FlatList, View } from "react-native";
import { sortNaturally } from "../../../rules/naturalOrder.js";
import { Panel } from "../../components/Panel.js";
import { Txt } from "../../components/Txt.js";
import { space, themedStyles } from "../../theme/index.js";
import { scrollerProps } from "../../utils/platform.js";
import { SpareVanRow } from "../dayBoard/SpareVanRow.js";
import { useBoard } from "../dayBoard/useBoard.js";

const STATES = { active: "free", maintenance: "in maintenance", grounded: "grounded" };

function vansLeftOn({ day }) {
	const held = new Set(day.crew.map(({ vehicleId }) => vehicleId));
	const left = sortNaturally(
		day.vehicles.filter(({ id }) => !held.has(id)),
		({ name }) => name,
	);
	return Object.keys(STATES).flatMap((status) => left.filter((van) => van.status === status));
}

const countsOf = (vans) =>
	Object.entries(STATES)
		.map(([status, words]) => [vans.filter((van) => van.status === status).length, words])
		.filter(([count], index) => count > 0 || index === 0)
		.map((parts) => parts.join(" "))
		.join(" · ");

const YardList = memo(function YardList({ board }) {
	const styles = useStyles();
	const { date } = board;
	const vans = useMemo(() => vansLeftOn(board), [board]);
	const renderItem = useCallback(({ item }) => <SpareVanRow van={item} date={date} />, [date]);

	return (
		<Panel flush role="region" aria-label="Left in the yard" style={styles.fill}>
			<View style={styles.heading}>
				<Txt variant="strong" level={2}>
					Left in the yard
				</Txt>
				<Txt variant="caption">{countsOf(vans)}</Txt>
			</View>
			<FlatList
				{...scrollerProps}
				data={vans}
				renderItem={renderItem}
				initialNumToRender={12}
				maxToRenderPerBatch={4}
				windowSize={3}
				ListEmptyComponent={
					<Txt tone="quiet" center style={styles.nothing}>
						{board.day.vehicles.length > 0 ? "Every van is out." : "Add vans under Fleet."}
					</Txt>
				}
			/>
		</Panel>
	);
});

// The vans that no one holds on a day: free, in maintenance or grounded.
export const Yard = memo(function Yard({ date }) {
	return <YardList board={useDeferredValue(useBoard(date))} />;
});

const useStyles = themedStyles((colors) => ({
	fill: { flex: 1 },
	heading: {
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderBottomWidth: 1,
		borderColor: colors.hairline,
	},
	nothing: { padding: space.xxl },
}));
