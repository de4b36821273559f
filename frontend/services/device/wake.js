import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// By default NetInfo tests the internet by pinging Google. A change of network is all we need.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onWake(listener) {
	const foreground = AppState.addEventListener("change", (state) => {
		if (state === "active") listener();
	});

	let previous = null;
	const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
		// Moving from the depot's Wi-Fi to cellular kills open connections without going offline.
		const isNewNetwork = previous && (!previous.isConnected || previous.type !== type);
		previous = { isConnected, type };
		if (isConnected && isNewNetwork) listener();
	});

	return () => {
		foreground.remove();
		stopWatchingNetwork();
	};
}
