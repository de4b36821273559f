import { creating, patching } from "../../store/writes.js";

// Queues a new record, or the changed fields of `record`. `name` is for the list of unsent changes.
export async function queueSave(client, { kind, name, record, values, changes }) {
	const path = `/${kind}`;
	if (!record) {
		const fresh = { ...values, id: client.newId() };
		await client.write(creating({ label: `Add ${name}`, kind, path, values: fresh }));
	} else if (Object.keys(changes).length > 0) {
		await client.write(patching({ label: `Edit ${name}`, kind, path, id: record.id, changes }));
	}
}
