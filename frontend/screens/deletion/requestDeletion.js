import { toTimestamp } from "../../../rules/dates.js";
import { creating } from "../../store/writes.js";

export const requestDeletion = (client, label, person) =>
	client.write(
		creating({
			label,
			kind: "deletionRequests",
			path: "/deletion-requests",
			values: { id: client.newId(), ...person },
			defaults: { status: "pending", requestedAt: toTimestamp(client.now()) },
		}),
	);
