import { returnsToService } from "../../../rules/fleet.js";
import { dayRowId } from "../../../rules/ids.js";
import { hasStarted } from "../../../rules/rollCall.js";
import { selectOrganisation, selectRecords, selectTable } from "../../store/selectors.js";
import { rowPatched } from "../../store/writes.js";

// Whether taking the van off the road would leave a driver without one.
export function isOnComingShift(client, van) {
	const state = client.store.getState();
	const shifts = selectTable(state, "scheduleEntries");
	return selectRecords(state, "vanAssignments")
		.filter(({ vehicleId }) => vehicleId === van.id)
		.map(({ date, employeeId }) => shifts[dayRowId("scheduleEntries", date, employeeId)])
		.some((shift) => shift && !hasStarted(shift, selectOrganisation(state).timeZone, client.now()));
}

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
