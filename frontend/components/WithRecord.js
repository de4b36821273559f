import { useAnyRecord } from "../store/useAnyRecord.js";
import { AbsentPage } from "./AbsentPage.js";

// Shows children(record), fetching the record first if it is older than the device holds.
export function WithRecord({ kind, id, children }) {
	const { record, lastSeen, ...reading } = useAnyRecord(kind, id);
	const shown = record ?? (reading.loading && lastSeen);
	return shown ? children(shown) : <AbsentPage noun={kind.replace(/s$/, "")} {...reading} />;
}
