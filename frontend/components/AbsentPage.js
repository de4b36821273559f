import { useConnection } from "../store/hooks.js";
import { EmptyState } from "./EmptyState.js";
import { ErrorState } from "./ErrorState.js";
import { InnerPage } from "./InnerPage.js";
import { Placeholder } from "./Placeholder.js";

// In place of a page whose record has not arrived, or does not exist. Takes useOlder's fields.
export function AbsentPage({ title, noun, empty, loading, error, isMissing, retry }) {
	const { loaded } = useConnection();
	let state = (
		<EmptyState
			icon="search"
			title={`There is no such ${noun}`}
			text="Go back and choose another."
			{...empty}
		/>
	);
	if (loading || !loaded) state = <Placeholder />;
	else if (error && !isMissing) state = <ErrorState error={{ message: error }} onRetry={retry} />;
	return <InnerPage title={title}>{state}</InnerPage>;
}
