import {
	button,
	driverWithPhone,
	eve,
	expectRollCall,
	morning,
	SHIFT_DAY,
} from "./support/driverDay.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

test.use({ startTime: eve("16:50") });

test("Confirm comes alive at the station's 17:00, whatever the phone's zone and clock", async ({
	station,
	openDevice,
	clock,
}) => {
	const { driver, phone } = await driverWithPhone(
		{ station, openDevice },
		{ timezoneId: "America/Los_Angeles", clockErrorMs: -40 * 60_000 },
	);
	await expect(phone.getByText("Tomorrow · Fri 15 Jan")).toBeVisible();
	await expect(button(phone, "Confirm opens at 17:00")).toBeDisabled();
	await expectAccessible(phone);

	await clock.set(eve("17:00"));
	await button(phone, "Confirm").click();
	await expect(phone.getByText("The station has your confirmation")).toBeVisible();
	await expectRollCall(station, driver, { status: "confirmed", arrivedLate: false });
	await expectAccessible(phone);
});

test("a driver declines, takes it back, and is asked again when the shift moves", async ({
	station,
	openDevice,
	clock,
}) => {
	await clock.set(eve("18:00"));
	const { driver, phone } = await driverWithPhone({ station, openDevice });
	await station.assign(SHIFT_DAY, driver, await station.addVan("V7"));
	const van = phone.getByText("V7", { exact: true });
	await expect(van).toBeVisible();

	await button(phone, "Can't make it").click();
	await phone.getByRole("textbox", { name: "Reason" }).fill("Car trouble");
	await expectAccessible(phone);
	await button(phone, "Tell the station").click();
	await expectRollCall(station, driver, { status: "declined", reason: "Car trouble" });
	await expect(van).toBeHidden();

	await button(phone, "Confirm").press("Enter");
	await expect(van).toBeVisible();
	await station.schedule(SHIFT_DAY, driver, "Rescue");
	await expect(phone.getByText("It now starts at 13:00. Please answer again.")).toBeVisible();

	await clock.set(morning("13:00"));
	await expect(button(phone, "Roll call closed at 13:00")).toBeDisabled();
	await expect(phone.getByText("No response")).toBeVisible();
});
