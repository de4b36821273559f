import { creating, patching } from "../../store/writes.js";

// Queues a new record, or the changed fields of `record`. `name` is for the list of unsent changes.
// `guard` goes to the server with an edit, but is no field of the record.
export async function queueSave(client, { kind, name, record, values, changes, guard }) {
	const path = `/${kind}`;
	if (!record) {
		const fresh = { ...values, id: client.newId() };
		await client.write(creating({ label: `Add ${name}`, kind, path, values: fresh }));
	} else if (Object.keys(changes).length > 0) {
		const edit = patching({ label: `Edit ${name}`, kind, path, id: record.id, changes });
		await client.write({ ...edit, request: { ...edit.request, body: { ...changes, ...guard } } });
	}
}
