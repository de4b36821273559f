import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { rollCallOn, shiftOn, STANDARD } from "../../testing/dayRows.js";
import {
	phone,
	requestPermissionsAsync,
	setNotificationChannelAsync,
} from "../../testing/phoneNotifications.js";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import { stationClient } from "../../testing/stationClient.js";
import { planReminders } from "./planReminders.js";

describe("the plan", () => {
	const times = (now, shifts, rollCalls = []) =>
		planReminders({ shifts, rollCalls, zone: "America/New_York", now: Date.parse(now) }).map(
			({ at }) => new Date(at).toISOString(),
		);

	test("is 17:00 and an hour before the shift at the station, across a change of the clocks", () => {
		expect(times("2027-03-13T12:00Z", [shiftOn("2027-03-14")])).toEqual([
			"2027-03-13T22:00:00.000Z",
			"2027-03-14T13:00:00.000Z",
		]);
	});

	test("leaves out what has passed", () => {
		expect(times("2027-03-13T22:00Z", [shiftOn("2027-03-14")])).toHaveLength(1);
		expect(times("2027-03-14T13:00Z", [shiftOn("2027-03-14")])).toEqual([]);
	});

	test.each(["confirmed", "declined", "noResponse"])("has nothing for a %s shift", (status) => {
		const rollCalls = [rollCallOn("2027-03-14", { status })];
		expect(times("2027-03-13T12:00Z", [shiftOn("2027-03-14")], rollCalls)).toEqual([]);
	});

	test("keeps the soonest when there are more than iOS holds", () => {
		const shifts = Array.from({ length: 50 }, (_, day) => shiftOn(addDays("2027-05-20", -day)));
		const planned = times("2027-03-13T12:00Z", shifts);
		expect(planned).toHaveLength(60);
		expect(planned[0]).toBe("2027-03-31T21:00:00.000Z");
	});
});

describe("on the phone", () => {
	const NOW = "2027-01-14T18:00:00-05:00";
	const DATES = ["2027-01-15", "2027-01-16"];
	const ALL = ["2027-01-15.closes", "2027-01-16.opens", "2027-01-16.closes"];
	const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
	const expectScheduled = (ids) => waitFor(() => expect([...phone.scheduled.keys()]).toEqual(ids));

	beforeEach(() => {
		jest.clearAllMocks();
		Object.assign(phone, { granted: false, willGrant: true });
	});

	async function turnOn() {
		const records = {
			shiftTypes: [STANDARD],
			scheduleEntries: DATES.map((date) => shiftOn(date)),
			rollCalls: DATES.map((date) => rollCallOn(date)),
		};
		const client = await stationClient({ role: "driver", now: NOW, records });
		const view = await renderScreen("Home", { client });
		await screen.findByText(/Your phone can remind you at 17:00/);
		expect(requestPermissionsAsync).not.toHaveBeenCalled();
		press("Turn on reminders");
		await expectScheduled(phone.willGrant ? ALL : []);
		return { client, ...view };
	}

	test("they are set by the phone's own clock, on a channel where there are channels", async () => {
		await turnOn();
		const { trigger } = phone.scheduled.get("2027-01-15.closes");
		expect((trigger.date - Date.now()) / 3_600_000).toBeCloseTo(15, 1);
		const channels = new Set(setNotificationChannelAsync.mock.calls.map(([id]) => id));
		expect([...channels]).toEqual(Platform.OS === "android" ? [trigger.channelId] : []);
	});

	test("an answer cancels that day's, even with no signal", async () => {
		await turnOn();
		press("Confirm");
		await expectScheduled(ALL.slice(1));
	});

	test("a removed shift cancels its own", async () => {
		const { client } = await turnOn();
		const effects = [{ kind: "scheduleEntries", id: shiftOn(DATES[1]).id, remove: true }];
		act(() => void client.write({ request: { path: "/schedule" }, effects }));
		await expectScheduled(ALL.slice(0, 1));
	});

	test("signing out cancels them all", async () => {
		const { client } = await turnOn();
		await act(() => client.signOut());
		await expectScheduled([]);
	});

	test("closing the app leaves them set", async () => {
		const { unmount } = await turnOn();
		unmount();
		await settle();
		expect([...phone.scheduled.keys()]).toEqual(ALL);
	});

	test("the switch on My Schedule turns them off, and tapping one opens Home", async () => {
		const { navigation } = await turnOn();
		await act(async () => navigation.navigate("MySchedule"));
		fireEvent.press(await screen.findByRole("switch", { name: "Roll call reminders" }));
		await expectScheduled([]);
		await act(async () => phone.onOpen());
		expect(navigation.getCurrentRoute().name).toBe("Home");
	});

	test("a refused permission offers the phone's settings", async () => {
		phone.willGrant = false;
		const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
		await turnOn();
		await screen.findByText("Notifications are off for Station Ops");
		press("Open settings");
		await settle();
		expect(openSettings).toHaveBeenCalled();
	});
});
