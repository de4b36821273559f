// A sheet covers all that lies outside it. So whatever must stay in view has an outlet at the root
// and in every open sheet, and the newest outlet shows it.
import { startTransition, useCallback, useEffect, useId, useMemo, useState } from "react";

export function useOutlets() {
	const [ids, setIds] = useState([]);
	const addOutlet = useCallback((id) => {
		// As transitions, so that a sheet appears or goes a frame before the outlets move.
		startTransition(() => setIds((others) => [...others, id]));
		return () => startTransition(() => setIds((all) => all.filter((other) => other !== id)));
	}, []);
	return useMemo(() => ({ topOutlet: ids.at(-1), addOutlet }), [ids, addOutlet]);
}

export function useIsTopOutlet({ topOutlet, addOutlet }) {
	const id = useId();
	useEffect(() => addOutlet(id), [addOutlet, id]);
	return topOutlet === id;
}
