import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setClock, TOMORROW, useTestServer } from "../testing/testServer.js";

describe("someone who is terminated during their shift", () => {
	const api = useTestServer();

	// `before` runs half an hour into the shift, and then the leaver is terminated.
	async function shiftUnderWay({ type, before } = {}) {
		const station = await api.station();
		const { owner, addEmployee, addVan, schedule } = station;
		const [leaver, other] = [await addEmployee("Lee Leaver"), await addEmployee("Sam Stayer")];
		const [v1, v2] = [await addVan("V1"), await addVan("V2")];
		await schedule(TOMORROW, leaver, type);
		await schedule(TOMORROW, other);
		const answer = ({ id }, status) =>
			owner.must("put", `/roll-call/${TOMORROW}/${id}`, { status });
		const holders = async () =>
			(await owner.list(`/vans?date=${TOMORROW}`)).map(({ employeeId }) => employeeId);
		const yard = { ...station, leaver, other, v1, v2, answer, holders };
		setClock("2027-01-15T15:30:00Z");
		await before?.(yard);
		await owner.must("patch", `/employees/${leaver.id}`, { status: "terminated" });
		return yard;
	}
	const givingV1 = ({ assign, leaver, v1 }) => assign(TOMORROW, leaver, v1);
	const refusalOf = ({ status, body }) => [status, body.error?.code];

	it("is passed over by Fill, and not listed as unfilled", async () => {
		const { owner, other, holders } = await shiftUnderWay();
		const { unfilled } = await owner.must("post", `/vans/${TOMORROW}/fill`);
		assert.deepEqual([await holders(), unfilled], [[other.id], []]);
	});

	it("is refused a van by hand and by swap, and can hand theirs over", async () => {
		const { owner, leaver, other, v1, v2, assign, holders } = await shiftUnderWay({
			before: givingV1,
		});
		const byHand = await owner.put(`/vans/${TOMORROW}/${leaver.id}`, { vehicleId: v2.id });
		assert.deepEqual(refusalOf(byHand), [409, "terminated"]);
		assert.equal(
			byHand.body.error.message,
			"Lee Leaver no longer works here and cannot be given a van. Rehire them first.",
		);
		assert.deepEqual(await holders(), [leaver.id]);

		await assign(TOMORROW, other, v2);
		const swapFor = (to) =>
			owner.post(`/vans/${TOMORROW}/changes`, {
				changes: [
					{ employeeId: other.id, from: v2.id, to: v1.id },
					{ employeeId: leaver.id, from: v1.id, to },
				],
			});
		assert.deepEqual(refusalOf(await swapFor(v2.id)), [409, "terminated"]);
		assert.equal((await swapFor(null)).status, 200);
		assert.deepEqual(await holders(), [other.id]);
	});

	it("gets no van back when their decline is corrected", async () => {
		const { leaver, answer, holders } = await shiftUnderWay({ before: givingV1 });
		await answer(leaver, "declined");
		assert.equal((await answer(leaver, "confirmed")).item.status, "confirmed");
		assert.deepEqual(await holders(), []);
	});

	it("cannot cover as a reserve", async () => {
		const { owner, leaver, other, answer } = await shiftUnderWay({ type: "Reserve" });
		await answer(other, "declined");
		const cover = await owner.post(`/roll-call/${TOMORROW}/${other.id}/cover`, {
			coveredBy: leaver.id,
		});
		assert.deepEqual(refusalOf(cover), [409, "terminated"]);
	});

	it("loses the shift and its van when a new zone puts it ahead again", async () => {
		const { owner, other, holders } = await shiftUnderWay({ before: givingV1 });
		await owner.must("patch", "/organisation", { timeZone: "America/Denver" });
		const shifts = await owner.list(`/schedule?from=${TOMORROW}&to=${TOMORROW}`);
		assert.deepEqual(
			[shifts.map(({ employeeId }) => employeeId), await holders()],
			[[other.id], []],
		);
	});
});
