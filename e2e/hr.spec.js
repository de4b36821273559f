import { expect, expectAccessible, PHONE, test } from "./support/fixtures.js";

test.use({ startTime: "2027-01-14T18:00:00-05:00" });

const button = (page, name) => page.getByRole("button", { name, exact: true });
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

test("an employee is added, promoted, terminated and rehired", async ({ station, openDevice }) => {
	const page = await openDevice({ as: station.owner, path: "/app/hr", width: PHONE });
	await button(page, "Add employee").click();
	await field(page, "Full name").fill("Driver A");
	await expectAccessible(page);
	await button(page, "Save employee").click();
	const stored = async () =>
		(await station.owner.list("/employees")).find(({ fullName }) => fullName === "Driver A");
	await expect.poll(stored).toMatchObject({ role: "driver" });
	await expectAccessible(page);

	await page.getByRole("button", { name: /Driver A/ }).click();
	await button(page, "Edit").click();
	await radio(page, "Dispatcher").click();
	await button(page, "Save employee").click();
	await button(page, "Terminate").click();
	await button(page.getByRole("dialog"), "Terminate").click();
	await button(page, "Rehire").click();
	await button(page.getByRole("dialog"), "Rehire").click();
	await expect(page.getByText("Driver A was rehired")).toBeVisible();
	await expectAccessible(page);
	expect(await stored()).toMatchObject({ role: "dispatcher", status: "active" });
});

test("a posting's applicant moves through stages on every device", async ({
	station,
	openDevice,
}) => {
	const other = await openDevice({ as: station.owner, path: "/app/hr?tab=applications" });
	const page = await openDevice({ as: station.owner, path: "/app/hr?tab=postings", width: PHONE });
	await button(page, "Add posting").click();
	await field(page, "Title").fill("Delivery driver");
	await expectAccessible(page);
	await button(page, "Save posting").click();
	await button(page, "Applicants for Delivery driver").click();
	await button(page, "Add applicant").click();
	await field(page, "Name").fill("Applicant A");
	await button(page, "Save applicant").click();
	await page.getByRole("button", { name: /Applicant A/ }).click();
	await radio(page, "Interview").click();
	await expectAccessible(page);
	await button(page, "Save applicant").click();
	await expect(other.getByRole("button", { name: /Applicant A/ })).toContainText("Interview");
	await expectAccessible(other);
});
