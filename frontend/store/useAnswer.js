import { useCallback, useEffect, useState } from "react";
import { useClient, useConnection } from "./hooks.js";

// Reads something that no snapshot holds, and again when the connection returns.
// Gives { answer, error, reload }; the last answer stays while a new one is on its way.
export function useAnswer(path) {
	const client = useClient();
	const { live } = useConnection();
	const [outcome, setOutcome] = useState({});
	const [tries, setTries] = useState(0);

	useEffect(() => {
		let isCurrent = true;
		client.request({ path }).then(
			(answer) => isCurrent && setOutcome({ answer }),
			(error) => isCurrent && setOutcome(({ answer }) => ({ answer, error })),
		);
		return () => {
			isCurrent = false;
		};
	}, [client, path, live, tries]);

	return { ...outcome, reload: useCallback(() => setTries((count) => count + 1), []) };
}
