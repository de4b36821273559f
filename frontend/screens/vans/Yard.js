import { lruMemoize } from "@reduxjs/toolkit";
import { memo, useCallback, useDeferredValue, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { sortNaturally } from "../../../rules/naturalOrder.js";
import { Txt } from "../../components/Txt.js";
import { useRecords } from "../../store/hooks.js";
import { space } from "../../theme/index.js";
import { scrollerProps } from "../../utils/platform.js";
import { PaneCard } from "../dayBoard/PaneCard.js";
import { SpareVanRow } from "../dayBoard/SpareVanRow.js";
import { useBoard } from "../dayBoard/useBoard.js";

const STATES = { active: "free", maintenance: "in maintenance", grounded: "grounded" };

function vansLeftOn({ day, vehicles, freeVanIds }) {
	const held = new Set(day.crew.map(({ vehicleId }) => vehicleId));
	const sidelined = (status) =>
		sortNaturally(
			day.vehicles.filter((van) => van.status === status && !held.has(van.id)),
			({ name }) => name,
		);
	return [
		...freeVanIds.map((id) => vehicles[id]),
		...sidelined("maintenance"),
		...sidelined("grounded"),
	];
}

const countsOf = (vans) =>
	Object.entries(STATES)
		.map(([status, words]) => [vans.filter((van) => van.status === status).length, words])
		.filter(([count], index) => count > 0 || index === 0)
		.map((parts) => parts.join(" "))
		.join(" · ");

const YardList = memo(function YardList({ vans, date, hasFleet }) {
	const renderItem = useCallback(({ item }) => <SpareVanRow van={item} date={date} />, [date]);

	return (
		<PaneCard title="Left in the yard" caption={countsOf(vans)}>
			<FlatList
				{...scrollerProps}
				data={vans}
				renderItem={renderItem}
				initialNumToRender={12}
				maxToRenderPerBatch={4}
				windowSize={2}
				ListEmptyComponent={
					<Txt tone="quiet" center style={styles.nothing}>
						{hasFleet ? "Every van is out." : "Add vans under Fleet."}
					</Txt>
				}
			/>
		</PaneCard>
	);
});

// The vans that no one holds on a day: free, in maintenance or grounded.
export const Yard = memo(function Yard({ date }) {
	// Worked out from a deferred board, so that a tap does not wait for it.
	const board = useDeferredValue(useBoard(date));
	const [listLeft] = useState(() => lruMemoize(vansLeftOn, { resultEqualityCheck: shallowEqual }));
	const hasFleet = useRecords("vehicles").length > 0;
	return <YardList vans={listLeft(board)} date={board.date} hasFleet={hasFleet} />;
});

const styles = StyleSheet.create({ nothing: { padding: space.xxl } });
