import { returnsToService } from "../../../rules/fleet.js";
import { rowPatched } from "../../store/writes.js";

// Taking a van out of service waits in the outbox like any write. Putting one back needs a
// connection, so that it can never undo a grounding that this device had not heard of.
export async function changeVanStatus(client, van, changes) {
	const request = { method: "patch", path: `/vehicles/${van.id}`, body: changes };
	if (!returnsToService(van, changes.status)) {
		client.write({
			label: `Mark ${van.name} as ${changes.status}`,
			request: { ...request, body: { ...changes, keepOutOfService: true } },
			effects: [rowPatched("vehicles", van.id, changes)],
		});
		return;
	}
	const offline = `Returning ${van.name} to service needs a connection. Try again once you are online.`;
	// A change that is still waiting would arrive after this one, and undo it.
	if (van.pending) throw new Error(offline);
	await client.request(request).catch((error) => {
		throw error.status === 0 ? new Error(offline) : error;
	});
}
