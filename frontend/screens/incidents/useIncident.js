import { useAnyRecord } from "../../store/useAnyRecord.js";

// One incident, however old. Gives useOlder's fields too.
export function useIncident(id) {
	const { record, lastSeen, ...older } = useAnyRecord("incidents", id);
	// The server deletes no incident, so only one that it never saved can be gone.
	const wasSaved = lastSeen?.version !== undefined;
	return { ...older, incident: record ?? (wasSaved ? lastSeen : undefined) };
}
