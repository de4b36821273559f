import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { useTestServer } from "../testing/testServer.js";

describe("optional text", () => {
	const api = useTestServer();

	it("is cleared by null, and left alone by an edit that does not name it", async () => {
		const { owner, addVan } = await api.station();
		const van = await addVan("V1", { vin: "abc", type: "Step van", statusReason: null });
		const edit = async (changes) => {
			const { item } = await owner.must("patch", `/vehicles/${van.id}`, changes);
			return [item.vin, item.type, item.statusReason];
		};
		assert.deepEqual(await edit({ type: null }), ["ABC", "", ""]);
		assert.deepEqual(await edit({ vin: null }), ["", "", ""]);
		assert.equal((await owner.patch(`/vehicles/${van.id}`, { name: null })).status, 400);
	});
});
