import { say } from "../backend/testing/chatting.js";
import { expect, expectAccessible, PHONE, test } from "./support/fixtures.js";

test.use({ startTime: "2027-01-14T18:00:00-05:00" });

test("a driver asks for deletion, the owner completes it, and their name is gone", async ({
	station,
	openDevice,
}) => {
	const driver = await station.addPerson("driver", "Ana Ruiz");
	await say(driver, await station.thread("org"), "My last day");
	const desk = await openDevice({ as: station.owner, path: "/app/settings" });
	const phone = await openDevice({ as: driver, width: PHONE, path: "/app/settings" });
	await phone.getByRole("button", { name: /Request data deletion/ }).click();
	await phone.getByRole("button", { name: "Request deletion", exact: true }).click();
	await expect(phone.getByText("The owner completes it by 13 Feb 2027")).toBeVisible();

	await desk.getByRole("button", { name: /Deletion requests/ }).click();
	await expect(desk.getByText("30 days left")).toBeVisible();
	await expectAccessible(desk);
	await desk.getByRole("button", { name: "Complete the deletion of Ana Ruiz" }).click();
	await desk.getByRole("button", { name: "Erase for good" }).click();
	await expect(phone.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();

	await desk.getByRole("link", { name: /^Chat/ }).click();
	await expect(desk.getByRole("log").getByText("Deleted user")).toBeVisible();
	await expect(desk.getByRole("log").getByText("My last day")).toBeVisible();
	await expect(desk.getByText("Ana Ruiz")).toHaveCount(0);
});
