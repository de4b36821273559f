import { useEffect, useState } from "react";
import { Linking } from "react-native";

// A phone still reports the link that opened the app when someone signs out hours later.
let isFirstLinkSpent = false;

// What follows "#" in the link that opened the app, and a function to be done with it.
export function useLinkFragment() {
	const [link, setLink] = useState(null);
	useEffect(() => {
		if (!isFirstLinkSpent) Linking.getInitialURL().then(setLink);
		const subscription = Linking.addEventListener("url", ({ url }) => setLink(url));
		return () => subscription.remove();
	}, []);

	function forget() {
		isFirstLinkSpent = true;
		setLink(null);
	}

	return [link?.split("#")[1] ?? "", forget];
}
