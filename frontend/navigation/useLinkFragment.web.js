import { useSyncExternalStore } from "react";

function subscribe(onChange) {
	window.addEventListener("hashchange", onChange);
	return () => window.removeEventListener("hashchange", onChange);
}

// Takes it out of the address bar and the history too.
function forget() {
	const { history, location } = window;
	history.replaceState(history.state, "", location.pathname + location.search);
	window.dispatchEvent(new Event("hashchange"));
}

export function useLinkFragment() {
	return [useSyncExternalStore(subscribe, () => window.location.hash.slice(1)), forget];
}
