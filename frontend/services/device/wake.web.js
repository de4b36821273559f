// NetInfo follows navigator.connection where there is one, and so can miss the "online" event.
export function onWake(listener) {
	const subscription = new AbortController();
	const options = { signal: subscription.signal };
	const wakeIfVisible = () => document.visibilityState === "visible" && listener();
	document.addEventListener("visibilitychange", wakeIfVisible, options);
	window.addEventListener("online", () => listener(), options);
	return () => subscription.abort();
}
