import { useDeferredValue, useState } from "react";
import { QUERY_LENGTH } from "../../../rules/search.js";
import { InnerPage } from "../../components/InnerPage.js";
import { SearchBox } from "../../components/SearchBox.js";
import { TopPage } from "../../components/TopPage.js";
import { SearchResults } from "./SearchResults.js";

function BoxAndResults() {
	const [typed, setTyped] = useState("");
	// The box shows each key at once, and the results follow.
	const query = useDeferredValue(typed.trim());
	return (
		<>
			<SearchBox autoFocus maxLength={QUERY_LENGTH} value={typed} onChange={setTyped} />
			<SearchResults query={query} />
		</>
	);
}

export const SearchScreen = () => (
	<TopPage title="Search">
		<BoxAndResults />
	</TopPage>
);

export const ChatSearchScreen = () => (
	<InnerPage width="regular">
		<BoxAndResults />
	</InnerPage>
);
