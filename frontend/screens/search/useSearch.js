import { useEffect, useMemo, useState } from "react";
import { useClient, useConnection, useRecords } from "../../store/hooks.js";
import { indexDrivers, indexMessages, indexVehicles, searchDevice } from "./deviceSearch.js";

const TYPING_PAUSE = 250;

function useServerSearch(q) {
	const client = useClient();
	const { live } = useConnection();
	const [answer, setAnswer] = useState({});

	useEffect(() => {
		if (!q || !live) return undefined;
		const abort = new AbortController();
		const settle = (outcome) => !abort.signal.aborted && setAnswer({ q, ...outcome });
		const ask = () =>
			client.request({ path: "/search", query: { q }, signal: abort.signal }).then(
				(older) => settle({ older }),
				() => settle({ failed: true }),
			);
		const timer = setTimeout(ask, TYPING_PAUSE);
		return () => {
			clearTimeout(timer);
			abort.abort();
		};
	}, [client, q, live]);

	const isAnswered = answer.q === q;
	const isDeviceOnly = isAnswered ? Boolean(answer.failed) : !live;
	return { older: answer.older, isDeviceOnly, isWaiting: live && !isAnswered };
}

function useIndex(kind, index) {
	const records = useRecords(kind);
	return useMemo(() => index(records), [index, records]);
}

// Answers at once from the device, and again when the server has added older records.
export function useSearch(query) {
	const { older, ...progress } = useServerSearch(query);
	const drivers = useIndex("employees", indexDrivers);
	const vehicles = useIndex("vehicles", indexVehicles);
	const messages = useIndex("messages", indexMessages);
	const scorecards = useRecords("scorecards");
	const results = useMemo(
		() => searchDevice({ drivers, scorecards, vehicles, messages }, query, older),
		[drivers, scorecards, vehicles, messages, query, older],
	);
	return { results, ...progress };
}
