import { useEffect, useState } from "react";
import { Linking } from "react-native";

// What follows "#" in the link that opened the app. Browsers never send it to a server.
export function useLinkFragment() {
	const [link, setLink] = useState(null);
	useEffect(() => {
		Linking.getInitialURL().then(setLink);
		const subscription = Linking.addEventListener("url", ({ url }) => setLink(url));
		return () => subscription.remove();
	}, []);
	return link?.split("#")[1] ?? "";
}
