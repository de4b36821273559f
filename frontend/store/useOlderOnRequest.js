import { useState } from "react";
import { useOlder } from "./useOlder.js";

// RecordList's props for a list that goes past the snapshot only when "Load older" is pressed.
export function useOlderOnRequest(kind, path, query) {
	const [enabled, setEnabled] = useState(false);
	const { loading, error, hasMore, loadMore, retry } = useOlder(kind, path, query, { enabled });
	const loadNext = hasMore || loading ? loadMore : undefined;
	return {
		error,
		onRetry: retry,
		loadingOlder: loading,
		onLoadOlder: enabled ? loadNext : () => setEnabled(true),
	};
}
