import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { RequestError } from "../../services/http.js";
import { dayRow, rollCallOn, shiftOn, STANDARD } from "../../testing/dayRows.js";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import { stationClient, VIEWER } from "../../testing/stationClient.js";
import { homeDays } from "./homeDays.js";

const TOMORROW = "2027-01-15";
const at = (time, date = "2027-01-14") => `${date}T${time}:00-05:00`;
const button = (name) => screen.getByRole("button", { name });

async function openHome({ now = at("18:00"), rollCall, records, answer } = {}) {
	const client = await stationClient({
		role: "driver",
		now,
		answer,
		records: {
			shiftTypes: [STANDARD],
			scheduleEntries: [shiftOn(TOMORROW)],
			rollCalls: [rollCallOn(TOMORROW, rollCall)],
			vehicles: [{ id: "v7", name: "V7", plate: "ABC 123", status: "active" }],
			vanAssignments: [dayRow("vanAssignments", TOMORROW, { vehicleId: "v7" })],
			...records,
		},
	});
	await renderScreen("Home", { client });
	await screen.findByText("10:00–20:00");
	return client;
}

test("one tap confirms, stamped with the station's time and the start on show", async () => {
	const client = await openHome();
	fireEvent.press(button("Confirm"));
	await settle();

	const [{ path, body }] = client.requests;
	expect(path).toBe(`/roll-call/${TOMORROW}/${VIEWER.employeeId}`);
	expect(body).toMatchObject({ status: "confirmed", seenStart: "10:00" });
	expect(body.respondedAt).toMatch(/^2027-01-14T23:0/);
	expect(screen.getByText("Confirmed, not sent")).toBeOnTheScreen();
	await act(async () => client.socket.disconnect());
	expect(screen.getByText("Your answer is waiting to send")).toBeOnTheScreen();
});

test("before 17:00 the buttons are off and say when they open", async () => {
	await openHome({ now: at("16:30") });
	expect(button("Confirm opens at 17:00")).toBeDisabled();
	expect(button("Can't make it")).toBeDisabled();
});

test("once the shift starts, an unanswered roll call is closed with no response", async () => {
	await openHome({ now: at("10:00", TOMORROW) });
	expect(button("Roll call closed at 10:00")).toBeDisabled();
	expect(screen.getByText("No response")).toBeOnTheScreen();
});

test("a decline sends its reason, which survives closing the sheet, and gives up the van", async () => {
	const client = await openHome();
	expect(screen.getByText("V7")).toBeOnTheScreen();
	fireEvent.press(button("Can't make it"));
	fireEvent.changeText(screen.getByLabelText("Reason"), " Car trouble ");
	fireEvent.press(button("Close"));
	fireEvent.press(button("Can't make it"));
	fireEvent.press(button("Tell the station"));
	await settle();

	expect(client.requests[0].body).toMatchObject({ status: "declined", reason: "Car trouble" });
	expect(screen.queryByText("V7")).toBeNull();
	expect(button("Confirm")).toBeEnabled();
});

test("an override names who made it and leaves the driver free to answer", async () => {
	await openHome({
		rollCall: { status: "declined", overrideBy: "boss", overrideAt: at("17:30") },
		records: {
			users: [{ id: "boss", employeeId: "mia" }],
			employees: [{ id: "mia", fullName: "Mia Manager" }],
		},
	});
	expect(screen.getByText("Mia Manager marked you as not coming")).toBeOnTheScreen();
	expect(screen.getByText("Today, 17:30. You can still answer yourself.")).toBeOnTheScreen();
});

test("a changed shift asks again", async () => {
	const client = await openHome({ rollCall: { status: "confirmed", respondedAt: at("17:05") } });
	act(() => {
		client.push("scheduleEntries", [shiftOn(TOMORROW, { start: "13:00" })]);
		client.push("rollCalls", [rollCallOn(TOMORROW, { shiftChangedAt: at("17:50") })]);
	});
	expect(await screen.findByText("It now starts at 13:00. Please answer again.")).toBeOnTheScreen();
	expect(button("Confirm")).toBeEnabled();
});

test("a refused answer shows why, until the driver answers again", async () => {
	const answer = jest.fn(() => new Promise(() => {}));
	answer.mockRejectedValueOnce(new RequestError({ status: 409, message: "It moved." }));
	const client = await openHome({ answer });
	fireEvent.press(button("Confirm"));
	const card = within(screen.getByLabelText("Your shift: Tomorrow"));
	expect(await card.findByText("It moved.")).toBeOnTheScreen();

	fireEvent.press(button("Confirm"));
	await settle();
	expect(card.queryByText("It moved.")).toBeNull();
	expect(client.store.getState().outbox).toHaveLength(1);
});

describe("the order of the days", () => {
	const order = (time, ...shifts) =>
		homeDays({ shifts, today: "2027-01-14", zone: "America/New_York", now: Date.parse(at(time)) })
			.map((date) => date.slice(8))
			.join();
	const both = [shiftOn("2027-01-14"), shiftOn(TOMORROW)];

	test("leads with the window that is open", () => {
		expect(order("09:00", ...both)).toBe("14,15");
		expect(order("16:59", ...both)).toBe("14,15");
		expect(order("17:00", ...both)).toBe("15,14");
		expect(order("17:00", shiftOn("2027-01-14", { start: "18:00" }), both[1])).toBe("14,15");
	});

	test("keeps last night's shift while it runs", () => {
		const night = shiftOn("2027-01-13", { start: "18:00", end: "02:00" });
		expect(order("01:15", night)).toBe("13,14,15");
		expect(order("02:00", night)).toBe("14,15");
	});
});
