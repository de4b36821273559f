import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { EVENING, useTestServer } from "../testing/testServer.js";

describe("hiring", () => {
	const api = useTestServer();

	it("opens a posting, and lists its applicants newest first through their stages", async () => {
		const { owner } = await api.station();
		const posting = await owner.create("/postings", { title: "Driver" });
		const other = await owner.create("/postings", { title: "Helper" });
		const apply = (name, values) =>
			owner.create("/applications", { postingId: posting.id, name, ...values });
		const first = await apply("Applicant A", { appliedAt: "2027-01-02T12:00:00Z" });
		const second = await apply("Applicant B");
		await apply("Applicant C", { postingId: other.id });
		assert.deepEqual([posting.open, second.stage, second.appliedAt], [true, "new", EVENING]);

		await owner.must("patch", `/applications/${first.id}`, { stage: "offer" });
		await owner.must("patch", `/postings/${posting.id}`, { open: false });
		const listed = await owner.list(`/applications?postingId=${posting.id}`);
		assert.deepEqual(
			listed.map(({ name, stage }) => [name, stage]),
			[
				["Applicant B", "new"],
				["Applicant A", "offer"],
			],
		);
		assert.deepEqual(
			(await owner.list("/postings")).map(({ open }) => open),
			[false, true],
		);
	});

	it("keeps applicants off another station's posting", async () => {
		const [ours, theirs] = [await api.station(), await api.station()];
		const foreign = { postingId: (await theirs.owner.create("/postings", { title: "Driver" })).id };
		const { id: postingId } = await ours.owner.create("/postings", { title: "Driver" });
		const { id } = await ours.owner.create("/applications", { postingId, name: "Applicant A" });
		assert.equal((await ours.owner.post("/applications", { ...foreign, name: "B" })).status, 404);
		assert.equal((await ours.owner.patch(`/applications/${id}`, foreign)).status, 404);
	});
});
