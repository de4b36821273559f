import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { EmptyState } from "../../components/EmptyState.js";
import { useAbilities, useConnection } from "../../store/hooks.js";
import { ViewContext } from "./ViewContext.js";
import { onDay } from "./wording.js";

const TITLES = {
	confirmed: "No one has confirmed yet",
	pending: "No one is waiting",
	declined: "No one has declined",
	noResponse: "No one missed the roll call",
	withoutVan: "Everyone who needs a van has one",
	free: "No van is free",
	short: "There are enough vans",
};

export function NothingListed() {
	const { board, listed, query, setQuery, chooseFilter } = useContext(ViewContext);
	const navigation = useNavigation();
	const maySchedule = useAbilities()("schedule.edit");
	if (!useConnection().loaded) return null;

	if (board.rows.length === 0) {
		const action = { label: "Open the schedule", onPress: () => navigation.navigate("Schedule") };
		return (
			<EmptyState
				icon="calendar-outline"
				title={`No one is scheduled ${onDay(board)}`}
				text={`Drivers appear here once ${maySchedule ? "you give" : "a manager gives"} them a shift.`}
				action={maySchedule && action}
			/>
		);
	}

	function showEveryone() {
		setQuery("");
		chooseFilter("all");
	}

	return (
		<EmptyState
			icon={query ? "search-outline" : "checkmark-done-outline"}
			title={query ? `Nothing here matches “${query}”` : TITLES[listed]}
			action={{ label: "Show everyone", variant: "outlined", onPress: showEveryone }}
		/>
	);
}
