import { useAnyRecord } from "../store/useAnyRecord.js";
import { AbsentPage } from "./AbsentPage.js";

// Shows children(record), fetching the record first if it is older than the device holds.
export function WithRecord({ kind, id, children }) {
	const { record, lastSeen, loading, error, retry } = useAnyRecord(kind, id);
	const shown = record ?? (loading && lastSeen);
	if (shown) return children(shown);
	const message = error ?? "It has been deleted.";
	return <AbsentPage loading={loading} error={{ message }} retry={retry} />;
}
