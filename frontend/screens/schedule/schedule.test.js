import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectRecords } from "../../store/selectors.js";
import { dayRow, rollCallOn, shiftOn, STANDARD } from "../../testing/dayRows.js";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import { stationClient } from "../../testing/stationClient.js";
import { withLooks } from "./shiftLooks.js";

const NOW = "2027-01-14T18:00:00-05:00";
const FRIDAY = "2027-01-15";
const RESCUE = { ...STANDARD, id: "rescue", name: "Rescue", start: "13:00", position: 2 };
const ANA = { employeeId: "ana" };
const driver = (id, fullName, status = "active") => ({ id, fullName, status, role: "driver" });
const V7 = { id: "v7", name: "V7", plate: "ABC 123", status: "active" };

const rows = (client, kind) => selectRecords(client.store.getState(), kind);
const button = (name) => screen.getByRole("button", { name });
async function press(name) {
	fireEvent.press(await screen.findByRole("button", { name }));
	await settle();
}

async function open(name, records, { role = "manager", params } = {}) {
	const employees = [
		driver("ana", "Ana Diaz"),
		driver("ben", "Ben Okafor", "onLeave"),
		driver("cy", "Cy Gone", "terminated"),
	];
	const client = await stationClient({
		role,
		now: NOW,
		records: { shiftTypes: [STANDARD, RESCUE], vehicles: [V7], employees, ...records },
	});
	await renderScreen(name, { client, params });
	return client;
}

const anaOnFriday = (rollCall) => ({
	scheduleEntries: [shiftOn(FRIDAY, ANA)],
	rollCalls: [rollCallOn(FRIDAY, { ...ANA, ...rollCall })],
});
const confirmedWithVan = {
	...anaOnFriday({ status: "confirmed" }),
	vanAssignments: [dayRow("vanAssignments", FRIDAY, { ...ANA, vehicleId: "v7" })],
};

test("a new shift shows at once, counts in its day and joins the roll call", async () => {
	const client = await open("Schedule");
	await press("Ana Diaz, Fri 15 Jan: off");
	await press("Rescue 13:00–20:00");

	expect(button(/Ana Diaz, Fri 15 Jan: Rescue/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Friday 15 January: 1 shift")).toBeOnTheScreen();
	expect(rows(client, "rollCalls")).toMatchObject([{ ...ANA, date: FRIDAY, status: "pending" }]);
	expect(client.requests[0]).toMatchObject({
		path: "/schedule/2027-01-15/ana",
		body: { shiftTypeId: "rescue" },
	});
});

test("clearing a shift warns, then takes its answer and its van", async () => {
	const client = await open("Schedule", confirmedWithVan);
	await press(/Ana Diaz, Fri 15 Jan/);
	expect(screen.getByText(/Already confirmed.*frees V7/)).toBeOnTheScreen();
	await press("Clear shift");
	expect([...rows(client, "rollCalls"), ...rows(client, "vanAssignments")]).toEqual([]);
});

test("a new start time asks again, and gives back the van that a decline freed", async () => {
	const client = await open("Schedule", anaOnFriday({ status: "declined", freedVehicleId: "v7" }));
	await press(/Ana Diaz, Fri 15 Jan/);
	await press("Rescue 13:00–20:00");
	expect(rows(client, "rollCalls")).toMatchObject([
		{ status: "pending", shiftChangedAt: expect.any(String) },
	]);
	expect(rows(client, "vanAssignments")).toMatchObject([{ ...ANA, vehicleId: "v7" }]);
});

test("quick fill sets and clears in one tap, but stops to warn of leave", async () => {
	const client = await open("Schedule");
	await press("Quick fill");
	await press("Standard 10:00–20:00");
	await press(/Ana Diaz, Sat 16 Jan/);
	expect(rows(client, "scheduleEntries")).toHaveLength(1);
	await press(/Ana Diaz, Sat 16 Jan/);
	await press(/Ben Okafor, Sat 16 Jan/);
	expect(screen.getByText("Ben Okafor is on leave.")).toBeOnTheScreen();
	expect(rows(client, "scheduleEntries")).toEqual([]);
});

test("copying the previous week keeps filled days and skips people who are away", async () => {
	const lastFriday = ["ana", "ben", "cy"].map((employeeId) =>
		shiftOn("2027-01-08", { employeeId }),
	);
	const client = await open("Schedule", {
		scheduleEntries: [
			...lastFriday,
			shiftOn("2027-01-09", ANA),
			shiftOn("2027-01-16", { ...ANA, shiftTypeId: "rescue" }),
		],
	});
	await press("Copy previous week");
	await press("Copy 1 shift");
	expect(button(/Ana Diaz, Fri 15 Jan: Standard/)).toBeOnTheScreen();
	expect(button(/Ana Diaz, Sat 16 Jan: Rescue/)).toBeOnTheScreen();
	expect(client.requests[0].body).toEqual({ from: "2027-01-03", to: "2027-01-10" });
});

test("search narrows the rows, and someone who has left shows only where they worked", async () => {
	await open("Schedule", { scheduleEntries: [shiftOn("2027-01-08", { employeeId: "cy" })] });
	await screen.findByText("Ana Diaz");
	expect(screen.queryByText("Cy Gone")).toBeNull();
	await press("Previous week");
	await act(async () => fireEvent.changeText(screen.getByLabelText("Find a driver"), "gone"));
	expect(screen.queryByText("Ana Diaz")).toBeNull();
	expect(button("Cy Gone, Thu 7 Jan: off")).toBeDisabled();
});

test("an address with no real date opens this week", async () => {
	await open("Schedule", {}, { params: { week: "2027-02-31" } });
	expect(await screen.findByText("10 Jan – 16 Jan")).toBeOnTheScreen();
});

test("editing a shift type sends only what changed", async () => {
	const client = await open("ShiftTypes", confirmedWithVan);
	await press(/Standard/);
	expect(screen.queryByRole("button", { name: "Delete shift type" })).toBeNull();
	fireEvent.press(screen.getByRole("switch", { name: "Reserve" }));
	await press("Save shift type");
	expect(client.requests[0]).toMatchObject({ method: "patch", path: "/shift-types/standard" });
	expect(client.requests[0].body).toEqual({ isReserve: true });
});

test("a new shift type needs a name", async () => {
	const client = await open("ShiftTypes");
	await press("Add shift type");
	await press("Save shift type");
	expect(screen.getByText("Name the shift")).toBeOnTheScreen();
	fireEvent.changeText(screen.getByLabelText("Name"), "Night");
	await press("Save shift type");
	expect(rows(client, "shiftTypes").at(-1)).toMatchObject({ name: "Night", position: 3 });
});

test("shift types with like names get different codes", () => {
	const names = ["Rescue", "Reserve", "Standard AM", "Standard PM", "Rescuer"];
	const types = withLooks(names.map((name, position) => ({ name, position })));
	expect(types.map(({ code }) => code)).toEqual(["Resc", "Rsv", "StAM", "StPM", "Re5"]);
});

test("My Schedule shows the driver's own week, with overnight hours counted", async () => {
	const scheduleEntries = [
		shiftOn(FRIDAY),
		shiftOn("2027-01-16", { start: "18:00", end: "02:30" }),
		shiftOn("2027-01-16", ANA),
	];
	await open(
		"MySchedule",
		{ scheduleEntries, rollCalls: [rollCallOn(FRIDAY)] },
		{ role: "driver" },
	);
	expect(await screen.findByText("2 shifts · 18.5 hours")).toBeOnTheScreen();
	expect(screen.getByText("Next shift: Tomorrow, 10:00–20:00")).toBeOnTheScreen();
	expect(screen.getAllByText("Off")).toHaveLength(5);
	await press(/Answer needed/);
	expect(await screen.findByRole("button", { name: "Confirm" })).toBeEnabled();
});
