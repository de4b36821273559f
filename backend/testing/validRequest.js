import { STOPS } from "./tour/index.js";

// The tour's request for a route, and someone who is allowed to send it.
export async function validRequest(world, name) {
	const { allowed, endsSession, request } = STOPS[name];
	let caller = allowed === "public" ? world.stranger : world[allowed[0]];
	if (endsSession) caller = await world.addPerson(allowed.at(-1));
	return { caller, request: await request(world, caller) };
}
