import { say, uploadPhoto } from "../chatting.js";
import { TOMORROW } from "../testServer.js";
import { ALL } from "./roles.js";

const PATH = "/deletion-requests";

export async function furnish({ colleague, markers }) {
	const { id } = await colleague.create(PATH, {});
	markers.push({ text: id, label: "a deletion request", seers: ["owner", "colleague"] });
}

async function onOwnRequest({ owner, driver }, caller) {
	const userId = caller?.user?.orgId === owner.user.orgId ? caller.user.id : driver.user.id;
	return { path: `${PATH}/${(await owner.create(PATH, { userId })).id}` };
}

export const stops = {
	"GET /deletion-requests": { allowed: ALL, request: () => ({ path: PATH }) },
	"GET /deletion-requests/:id": { allowed: ALL, request: onOwnRequest },
	"POST /deletion-requests": { allowed: ALL, request: () => ({ path: PATH, body: {} }) },
	"DELETE /deletion-requests/:id": { allowed: ALL, request: onOwnRequest },
	"PATCH /deletion-requests/:id": {
		allowed: ["owner"],
		async request(world) {
			const leaver = await world.addPerson("driver", `Leaver ${world.unique()}`);
			await world.schedule(TOMORROW, leaver);
			await leaver.must("put", `/roll-call/${TOMORROW}/${leaver.employeeId}`, {
				status: "declined",
				reason: "Moving away",
			});
			const photoUrl = await uploadPhoto(leaver);
			await say(leaver, world.chat.org, `Goodbye from ${leaver.fullName}`, { photoUrl });
			return { path: `${PATH}/${(await leaver.create(PATH, {})).id}`, body: { status: "done" } };
		},
	},
};
