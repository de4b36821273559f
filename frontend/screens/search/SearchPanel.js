import { useDeferredValue, useState } from "react";
import { QUERY_LENGTH } from "../../../rules/search.js";
import { SearchBox } from "../../components/SearchBox.js";
import { SearchResults } from "./SearchResults.js";

export function SearchPanel() {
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
