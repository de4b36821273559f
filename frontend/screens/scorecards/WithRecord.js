import { useState } from "react";
import { ErrorState } from "../../components/ErrorState.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Placeholder } from "../../components/Placeholder.js";
import { useRecord } from "../../store/hooks.js";
import { useOlder } from "../../store/useOlder.js";

// Shows children(record), fetching the record first if it is older than the device holds.
export function WithRecord({ kind, id, children }) {
	const held = useRecord(kind, id);
	const path = `/${kind}/${encodeURIComponent(id)}`;
	const { loading, error, retry } = useOlder(kind, path, undefined, { enabled: !held });
	// Each snapshot drops older records until they are read again, which must not reset a form.
	const [lastSeen, setLastSeen] = useState(held);
	if (held && held !== lastSeen) setLastSeen(held);
	const record = held ?? (loading && lastSeen?.id === id ? lastSeen : null);

	if (record) return children(record);
	return (
		<InnerPage>
			{loading ? (
				<Placeholder />
			) : (
				<ErrorState error={{ message: error ?? "It has been deleted." }} onRetry={retry} />
			)}
		</InnerPage>
	);
}
