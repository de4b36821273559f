import { useState } from "react";
import { useRecord } from "../../store/hooks.js";
import { useOlder } from "../../store/useOlder.js";

// One incident, however old. Gives useOlder's fields too.
export function useIncident(id) {
	const held = useRecord("incidents", id);
	const older = useOlder("incidents", `/incidents/${id}`, undefined, {
		enabled: Boolean(id) && !held,
	});
	// Each snapshot drops an old incident until it is read again, which must not close a form.
	const [last, setLast] = useState(held);
	if (held && held !== last) setLast(held);
	const isKept = last && last.id === id && last.version !== undefined;
	return { ...older, incident: held ?? (isKept ? last : undefined) };
}
