import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setClock, TODAY, TOMORROW, useTestServer } from "../testing/testServer.js";

describe("schedule", () => {
	const api = useTestServer();

	it("gives a new shift a pending entry, and takes entry and van away with it", async () => {
		const { owner, addEmployee, addVan, schedule, assign } = await api.station();
		const driver = await addEmployee();
		await schedule(TOMORROW, driver);
		await assign(TOMORROW, driver, await addVan("V1"));
		assert.equal((await owner.list(`/roll-call?date=${TOMORROW}`))[0].status, "pending");
		const { frame } = await owner.must("delete", `/schedule/${TOMORROW}/${driver.id}`);
		assert.deepEqual(Object.keys(frame.removed).sort(), [
			"rollCalls",
			"scheduleEntries",
			"vanAssignments",
		]);
	});

	it("holds one shift a person a day, and refuses someone who has left", async () => {
		const { owner, addEmployee, schedule, shiftTypes } = await api.station();
		const driver = await addEmployee();
		await schedule(TOMORROW, driver);
		await schedule(TOMORROW, driver, "Rescue");
		const shifts = await owner.list(`/schedule?from=${TOMORROW}&to=${TOMORROW}`);
		assert.deepEqual(
			shifts.map(({ start }) => start),
			["13:00"],
		);

		await owner.must("patch", `/employees/${driver.id}`, { status: "terminated" });
		const { body } = await owner.put(`/schedule/${TOMORROW}/${driver.id}`, {
			shiftTypeId: shiftTypes.Standard.id,
		});
		assert.equal(body.error.code, "terminated");
	});

	it("copies the week that the clocks go back in, once, skipping people on leave and filled cells", async () => {
		const { owner, addEmployee, schedule } = await api.station();
		const [driver, away] = [await addEmployee(), await addEmployee("Away", { status: "onLeave" })];
		for (const date of ["2027-11-07", "2027-11-10", "2027-11-13"]) await schedule(date, driver);
		await schedule("2027-11-08", away);
		await schedule("2027-11-17", driver, "Rescue");

		const copy = () =>
			owner.must("post", "/schedule/copy-week", { from: "2027-11-07", to: "2027-11-14" });
		assert.deepEqual([(await copy()).copied, (await copy()).copied], [2, 0]);
		const copied = await owner.list("/schedule?from=2027-11-14&to=2027-11-21");
		assert.deepEqual(
			copied.map(({ date, start }) => `${date} ${start}`),
			["2027-11-14 10:00", "2027-11-17 13:00", "2027-11-20 10:00"],
		);
		assert.equal(
			(await owner.post("/schedule/copy-week", { from: "2027-11-07", to: "2027-11-15" })).status,
			400,
		);
	});

	it("moves only shifts that have not started when their type is edited", async () => {
		const { owner, addEmployee, schedule, shiftTypes } = await api.station();
		const driver = await addEmployee();
		for (const date of [TODAY, TOMORROW]) {
			await schedule(date, driver);
			await owner.must("put", `/roll-call/${date}/${driver.id}`, { status: "confirmed" });
		}
		const { frame } = await owner.must("patch", `/shift-types/${shiftTypes.Standard.id}`, {
			start: "09:30",
		});
		assert.deepEqual(
			(await owner.list("/schedule")).map(({ start }) => start),
			["10:00", "09:30"],
		);
		assert.deepEqual(
			frame.changed.rollCalls.map(({ date, status }) => [date, status]),
			[[TOMORROW, "pending"]],
		);
		assert.equal(
			(await owner.delete(`/shift-types/${shiftTypes.Standard.id}`)).body.error.code,
			"inUse",
		);
	});

	it("counts today and tomorrow by the station's zone, and moves on at its midnight", async () => {
		// 18:30 on the 14th in Denver is already the 15th in UTC.
		setClock("2027-01-15T01:30:00Z");
		const { owner, addEmployee, schedule } = await api.station({ timeZone: "America/Denver" });
		const tiles = async () => {
			const { activeDrivers, scheduledToday } = (await owner.must("get", "/dashboard")).item;
			return [activeDrivers, scheduledToday];
		};
		assert.deepEqual(await tiles(), [null, null]);
		const [a, b] = [await addEmployee(), await addEmployee()];
		await schedule("2027-01-15", a);
		assert.deepEqual(await tiles(), [2, 0]);
		await schedule("2027-01-15", b);
		await schedule("2027-01-14", a);
		assert.deepEqual(await tiles(), [2, 1]);
		assert.equal((await owner.list("/roll-call")).length, 2);
		setClock("2027-01-15T07:00:00Z");
		assert.deepEqual(await tiles(), [2, 2]);
	});

	it("reopens a shift that a new zone puts ahead again, with its van's hours", async () => {
		const { owner, addEmployee, addVan, schedule, assign } = await api.station();
		const [driver, van] = [await addEmployee(), await addVan("V1")];
		await schedule(TOMORROW, driver);
		await assign(TOMORROW, driver, van);
		const standing = async () => [
			(await owner.list(`/roll-call?date=${TOMORROW}`))[0].status,
			(await owner.list(`/vehicles/${van.id}/holdings`))[0].heldFrom.slice(11, 16),
		];
		const moveTo = async (timeZone) => {
			await owner.must("patch", "/organisation", { timeZone });
			await api.server.runTimers();
			return standing();
		};
		// 11:00 in New York, 08:00 in Los Angeles.
		setClock("2027-01-15T16:00:00Z");
		assert.deepEqual(await moveTo("America/New_York"), ["noResponse", "15:00"]);
		assert.deepEqual(await moveTo("America/Los_Angeles"), ["pending", "18:00"]);
		assert.deepEqual(await moveTo("America/New_York"), ["noResponse", "15:00"]);
	});
});
