import { memo, useState } from "react";
import { View } from "react-native";
import { MOST_RESULTS } from "../../../rules/search.js";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Notice } from "../../components/Notice.js";
import { Placeholder } from "../../components/Placeholder.js";
import { Section } from "../../components/Section.js";
import { Txt } from "../../components/Txt.js";
import { DriverResult, MessageResult, ScorecardResult, VehicleResult } from "./ResultRows.js";
import { useSearch } from "./useSearch.js";

const FIRST_SHOWN = 4;

const GROUPS = [
	{ name: "drivers", title: "Drivers", Result: DriverResult },
	{ name: "scorecards", title: "Scorecards", Result: ScorecardResult },
	{ name: "vehicles", title: "Vehicles", Result: VehicleResult },
	{ name: "messages", title: "Messages", Result: MessageResult },
];

function Group({ name, title, Result, records, query }) {
	const [openedFor, setOpenedFor] = useState(null);
	const shown = openedFor === query ? records : records.slice(0, FIRST_SHOWN);
	const more = records.length - shown.length;
	return (
		<View role="region" aria-label={title}>
			<Section title={title}>
				{shown.map((record) => (
					<Result key={record.id} record={record} />
				))}
				{more > 0 && (
					<Button
						small
						variant="quiet"
						label={`Show ${more} more`}
						aria-label={`Show ${more} more ${name}`}
						onPress={() => setOpenedFor(query)}
					/>
				)}
			</Section>
			{shown.length === MOST_RESULTS && (
				<Txt variant="caption" center>
					{`These are the first ${MOST_RESULTS}. Add a word to narrow them.`}
				</Txt>
			)}
		</View>
	);
}

export const SearchResults = memo(function SearchResults({ query }) {
	const { results, isWaiting, isDeviceOnly } = useSearch(query);
	if (!query) {
		const text = "Type a name, a van, a plate or words from a message.";
		return <EmptyState icon="search-outline" title="Search the station" text={text} />;
	}

	const found = GROUPS.filter(({ name }) => results[name].length > 0);
	const nothing = isWaiting ? (
		<Placeholder rows={2} />
	) : (
		<EmptyState
			icon="search-outline"
			title="No results"
			text="Check the spelling, or use fewer words."
		/>
	);
	return (
		<>
			{isDeviceOnly && (
				<Notice
					tone="amber"
					icon="cloud-offline-outline"
					text="Only what this device holds was searched. Older records need the server."
				/>
			)}
			{found.map((group) => (
				<Group key={group.name} {...group} records={results[group.name]} query={query} />
			))}
			{found.length === 0 && nothing}
		</>
	);
});
