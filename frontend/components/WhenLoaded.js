import { View } from "react-native";
import { useClient, useConnection } from "../store/hooks.js";
import { ErrorState } from "./ErrorState.js";
import { Placeholder } from "./Placeholder.js";

// Holds its children back until the device has the station's records.
export function WhenLoaded({ style, children }) {
	const client = useClient();
	const { loaded, error } = useConnection();
	if (loaded) return children;
	return (
		<View style={style}>{error ? <ErrorState onRetry={client.refresh} /> : <Placeholder />}</View>
	);
}
