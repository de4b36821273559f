import { EmptyState } from "../../components/EmptyState.js";
import { ErrorState } from "../../components/ErrorState.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Placeholder } from "../../components/Placeholder.js";
import { useConnection } from "../../store/hooks.js";

// In place of a page whose record has not arrived, or does not exist.
export function AbsentPage({ noun, loading, error, retry }) {
	const { loaded } = useConnection();
	let state = (
		<EmptyState
			icon="search"
			title={`There is no such ${noun}`}
			text="Go back and choose another."
		/>
	);
	if (loading || !loaded) state = <Placeholder />;
	else if (error) state = <ErrorState error={error} onRetry={retry} />;
	return <InnerPage>{state}</InnerPage>;
}
