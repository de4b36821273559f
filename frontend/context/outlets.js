// A sheet covers all that lies outside it. So whatever must stay in view has an outlet at the root
// and in every open sheet, and the newest outlet shows it.
import { useCallback, useEffect, useId, useMemo, useState } from "react";

export function useOutlets() {
	const [ids, setIds] = useState([]);
	const addOutlet = useCallback((id) => {
		setIds((others) => [...others, id]);
		return () => setIds((all) => all.filter((other) => other !== id));
	}, []);
	return useMemo(() => ({ topOutlet: ids.at(-1), addOutlet }), [ids, addOutlet]);
}

export function useIsTopOutlet({ topOutlet, addOutlet }) {
	const id = useId();
	useEffect(() => addOutlet(id), [addOutlet, id]);
	return topOutlet === id;
}
