import { useSyncExternalStore } from "react";

function subscribe(onChange) {
	window.addEventListener("hashchange", onChange);
	return () => window.removeEventListener("hashchange", onChange);
}

export function useLinkFragment() {
	return useSyncExternalStore(subscribe, () => window.location.hash.slice(1));
}
