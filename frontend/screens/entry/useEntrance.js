import { useEffect, useState } from "react";
import { useClient, useSession } from "../../store/hooks.js";

export const ENTRANCE_REQUEST = { path: "/auth/entrance" };

// What the server tells anyone: { hasOrganisation, canCreate, needsSetupCode, publicUrl }.
// Empty until it answers.
export function useEntrance() {
	const client = useClient();
	const { server } = useSession();
	const [answer, setAnswer] = useState(null);

	useEffect(() => {
		if (!server) return undefined;
		let retry;
		let isCurrent = true;
		const ask = () =>
			client.requestSignedOut(ENTRANCE_REQUEST, server).then(
				({ item }) => isCurrent && setAnswer({ server, item }),
				() => isCurrent && (retry = setTimeout(ask, 5000)),
			);
		ask();
		return () => {
			isCurrent = false;
			clearTimeout(retry);
		};
	}, [client, server]);

	return (answer?.server === server && answer.item) || {};
}
