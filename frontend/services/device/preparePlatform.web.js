const UPDATE_CHECK_MS = 60 * 60 * 1000;

async function installOfflineCopy() {
	const registration = await navigator.serviceWorker.register("/sw.js");
	// A dispatcher's tab stays open for days, and browsers look for a new worker only on a load.
	const checkForRelease = () => registration.update().catch(() => {});
	setInterval(checkForRelease, UPDATE_CHECK_MS);
	window.addEventListener("focus", checkForRelease);
}

// Browsers offer service workers on https and localhost only.
if (!__DEV__ && "serviceWorker" in navigator) {
	window.addEventListener("load", () =>
		installOfflineCopy().catch((error) => console.warn("The app will not open offline.", error)),
	);
}
