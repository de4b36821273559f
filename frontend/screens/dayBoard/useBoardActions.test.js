import { changeVanStatus } from "../fleet/changeVanStatus.js";
import { rowOf } from "./board.js";
import { eveningClient, queuedRequests, TOMORROW, vanRecord } from "./testing/eveningRecords.js";
import { readBoard } from "./useBoard.js";
import { createBoardActions } from "./useBoardActions.js";

let client;
afterEach(() => client.stop());

async function start(crew) {
	client = await eveningClient({ crew, vans: { V1: "active", V2: "active", V3: "active" } });
	const notify = jest.fn();
	return {
		...createBoardActions(client, notify),
		lastUndo: () => notify.mock.lastCall[1].action.onPress,
		lastNews: () => notify.mock.lastCall[0],
	};
}

const row = (name) => rowOf(readBoard(client, TOMORROW), name);
const vansOf = (...names) => names.map((name) => row(name).vehicleId);
const queuedChanges = () => queuedRequests(client).map(({ body }) => body.changes);
const ground = (name) => changeVanStatus(client, vanRecord(name), { status: "grounded" });

test("quick taps on a row are one write, and a full cycle is none", async () => {
	const { cycle } = await start({ Ana: {} });
	for (let tap = 0; tap < 3; tap += 1) cycle(row("Ana"));
	expect(queuedChanges()).toEqual([[{ employeeId: "Ana", from: null, to: "V3" }]]);
	cycle(row("Ana"));
	expect(queuedChanges()).toEqual([]);
});

test("a tap on another row keeps the first row's write", async () => {
	const { cycle } = await start({ Ana: {}, Ben: {} });
	for (const name of ["Ana", "Ben", "Ana"]) cycle(row(name));
	expect(queuedChanges().flat()).toEqual([
		{ employeeId: "Ana", from: null, to: "V1" },
		{ employeeId: "Ben", from: null, to: "V2" },
		{ employeeId: "Ana", from: "V1", to: "V3" },
	]);
});

test("undoing taps that have not left sends nothing", async () => {
	const { cycle, lastUndo } = await start({ Ana: { van: "V1" } });
	cycle(row("Ana"));
	cycle(row("Ana"));
	lastUndo()();
	expect([queuedChanges(), vansOf("Ana")]).toEqual([[], ["V1"]]);
});

test("undo never brings back a van that was grounded since", async () => {
	const { give, lastUndo, lastNews } = await start({ Ana: { van: "V2" } });
	give(row("Ana"), "V1");
	const undo = lastUndo();
	await ground("V2");
	undo();
	expect(vansOf("Ana")).toEqual(["V1"]);
	expect(lastNews()).toBe("V2 is grounded, so it cannot go back.");
	expect(queuedRequests(client)).toHaveLength(2);
});

test("undoing a swap reverses both sides, or neither when one van is grounded", async () => {
	const { swap, lastUndo } = await start({ Ana: { van: "V1" }, Ben: { van: "V2" } });
	swap(row("Ana"), "V2");
	lastUndo()();
	expect(vansOf("Ana", "Ben")).toEqual(["V1", "V2"]);

	swap(row("Ana"), "V2");
	const undo = lastUndo();
	await ground("V2");
	undo();
	expect(vansOf("Ana", "Ben")).toEqual([null, "V1"]);
});

test("undo does not take a van from someone who has it now", async () => {
	const { give, lastUndo, lastNews } = await start({ Ana: { van: "V1" }, Ben: {} });
	give(row("Ana"), null);
	const undo = lastUndo();
	give(row("Ben"), "V1");
	undo();
	expect(vansOf("Ana", "Ben")).toEqual([null, "V1"]);
	expect(lastNews()).toBe("V1 is taken: Ben has it, so it cannot go back.");
});

test("undoing Fill keeps what was changed by hand afterwards", async () => {
	const { fill, give } = await start({ Ana: {}, Ben: {} });
	const { undo } = fill(TOMORROW);
	give(row("Ben"), "V3");
	undo();
	expect(vansOf("Ana", "Ben")).toEqual([null, "V3"]);
});

test("Fill passes over a usual van whose grounding has not been sent", async () => {
	const { fill } = await start({ Ana: { usual: "V2" }, Ben: {}, Cy: {} });
	await ground("V2");
	fill(TOMORROW);
	expect(vansOf("Ana", "Ben", "Cy")).toEqual(["V1", "V3", null]);
});

test("a reserve who covers a shift with another start is asked again", async () => {
	const { cover } = await start({
		Ana: { type: "Rescue", status: "declined", freedVehicleId: "V2" },
		Ben: { type: "Reserve", status: "confirmed" },
	});
	cover(row("Ana"), row("Ben"));
	expect(row("Ben")).toMatchObject({
		status: "pending",
		start: "13:00",
		shiftChanged: true,
		vehicleId: "V2",
	});
});

test("someone who has left gets no van by Fill, tap, choice, swap, undo or a corrected decline", async () => {
	const { fill, cycle, give, swap, override, lastUndo, lastNews } = await start({
		Ana: { hasLeft: true, status: "declined", freedVehicleId: "V3" },
		Ben: { hasLeft: true, van: "V1" },
		Cy: { van: "V2" },
	});
	override(row("Ana"), { status: "confirmed" });
	expect([fill(TOMORROW), cycle(row("Ana"))]).toEqual([null, false]);
	give(row("Ana"), "V3");
	swap(row("Ana"), "V2");
	expect(lastNews()).toBe("Ana has left, so cannot be given a van.");
	swap(row("Cy"), "V1");
	expect(vansOf("Ana", "Ben", "Cy")).toEqual([null, null, "V1"]);

	jest.spyOn(client, "takeBack").mockReturnValue(false);
	lastUndo()();
	expect([lastNews(), row("Ben").vehicleId]).toEqual(["Ben has left, so it cannot go back.", null]);
});
