import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useClient, useConnection, useLocalValue, useNow, useRecords } from "../../store/hooks.js";

// Timestamps by user id, kept fresh while the screen shows. Offline, the last ones stay.
export function useLastSeen() {
	const client = useClient();
	const [lastSeen, setLastSeen] = useLocalValue("access.lastSeen");
	const isFocused = useIsFocused();
	const { live } = useConnection();
	const minute = useNow();
	const accounts = useRecords("users").length;

	useEffect(() => {
		if (!isFocused || !live) return;
		client.request({ path: "/users/last-seen" }).then(
			({ items }) => setLastSeen(Object.fromEntries(items.map((row) => [row.id, row.lastSeenAt]))),
			// The status line already says when the server is away.
			() => {},
		);
	}, [client, setLastSeen, isFocused, live, minute, accounts]);

	return lastSeen;
}
