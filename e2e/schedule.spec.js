import {
	button,
	eve,
	expectRollCall,
	goOffline,
	goOnline,
	SHIFT_DAY,
	waitUntilSaved,
} from "./support/driverDay.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

test.use({ startTime: eve("18:00") });

const cell = (page, name) => page.getByRole("button", { name });

test("a manager schedules on a small phone, and the driver sees it", async ({
	station,
	openDevice,
}) => {
	const driver = await station.addPerson("driver", "Ana Diaz");
	const manager = await openDevice({ as: station.owner, path: "/app/schedule", width: 360 });
	const phone = await openDevice({ as: driver, path: "/app/my-schedule", width: 360 });

	const saturday = await cell(manager, "Ana Diaz, Sat 16 Jan").boundingBox();
	expect(Math.min(saturday.width, saturday.height)).toBeGreaterThanOrEqual(44);
	expect(saturday.x + saturday.width).toBeLessThanOrEqual(360);

	await cell(manager, "Ana Diaz, Fri 15 Jan: off").click();
	await expectAccessible(manager);
	await button(manager, "Rescue 13:00–21:00").click();
	await expect(phone.getByText("Next shift: Tomorrow, 13:00–21:00")).toBeVisible();
	await expectAccessible(manager);
	await expectAccessible(phone);

	await cell(manager, "Ana Diaz, Fri 15 Jan: Rescue").press("Enter");
	await button(manager, "Clear shift").click();
	await expect(phone.getByText("0 shifts · 0 hours")).toBeVisible();
});

test("a week copied offline shows at once, and the server agrees", async ({
	station,
	openDevice,
}) => {
	const ana = await station.addEmployee("Ana Diaz");
	await station.schedule("2027-01-08", ana, "Rescue");
	await station.schedule("2027-01-08", await station.addEmployee("Ben", { status: "onLeave" }));
	const desk = await openDevice({ as: station.owner, path: "/app/schedule" });
	await waitUntilSaved(desk);
	await goOffline(desk);
	await button(desk, "Copy previous week").click();
	await button(desk, "Copy 1 shift").click();
	await expect(cell(desk, "Ana Diaz, Fri 15 Jan: Rescue 13:00–21:00, waiting")).toBeVisible();

	await goOnline(desk);
	await expect(button(desk, "Ana Diaz, Fri 15 Jan: Rescue 13:00–21:00")).toBeVisible();
	await expect(button(desk, "Ben, Fri 15 Jan: off")).toBeVisible();
	await expectRollCall(station, ana, { status: "pending" });
});

test("a week beyond the device's copy is fetched, and never shown as empty", async ({
	station,
	openDevice,
}) => {
	await station.schedule("2027-03-12", await station.addEmployee("Ana Diaz"));
	const desk = await openDevice({ as: station.owner, path: "/app/schedule?week=2027-03-14" });
	await button(desk, "Copy previous week").click();
	await button(desk, "Copy 1 shift").click();
	await expect(button(desk, "Ana Diaz, Fri 19 Mar: Standard 10:00–20:00")).toBeVisible();

	await goOffline(desk);
	await button(desk, "Next week").click();
	await expect(desk.getByText(/Some of this week is not saved on this device/)).toBeVisible();
	await expect(button(desk, "Ana Diaz, Fri 26 Mar: not loaded")).toBeDisabled();
});

test("a shift type's new start moves coming shifts and asks their drivers again", async ({
	station,
	openDevice,
}) => {
	const ana = await station.addPerson("driver", "Ana Diaz");
	await station.schedule("2027-01-14", ana);
	await station.schedule(SHIFT_DAY, ana);
	await ana.must("put", `/roll-call/${SHIFT_DAY}/${ana.employeeId}`, { status: "confirmed" });
	const desk = await openDevice({ as: station.owner, path: "/app/schedule" });
	await button(desk, "Shift types").click();
	await cell(desk, /^Standard/).click();
	await desk.getByLabel("Starts").fill("09:30");
	await expectAccessible(desk);
	await button(desk, "Save shift type").click();
	await expect(desk.getByText(/1 driver will be told/)).toBeVisible();
	await button(desk, "Change it").click();

	await button(desk, "Back").click();
	await expect(cell(desk, "Ana Diaz, Fri 15 Jan: Standard 09:30")).toBeVisible();
	await expect(cell(desk, "Ana Diaz, Thu 14 Jan: Standard 10:00")).toBeVisible();
	await expectRollCall(station, ana, { status: "pending" });
});
