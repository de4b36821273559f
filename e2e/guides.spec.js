import { expect, expectAccessible, PHONE, test } from "./support/fixtures.js";

const BODY = `# Before you go

- Check the **tyres**

<img src="/probe.png" onerror="alert(1)">

[run](javascript:alert(1))

![Yard map](https://example.com/map.png)`;

test("a guide reaches a driver live, and what is in it stays text", async ({
	station,
	openDevice,
}) => {
	const driver = await station.addPerson();
	const phone = await openDevice({ as: driver, width: PHONE, path: "/app/guides" });
	const desk = await openDevice({ as: station.owner, path: "/app/guides" });
	await desk.getByRole("button", { name: "Write a guide" }).click();
	await desk.getByRole("textbox", { name: "Title" }).fill("Walk-round");
	await desk.getByRole("textbox", { name: "Text" }).fill(BODY);
	await expectAccessible(desk);
	await desk.getByRole("button", { name: "Save guide" }).click();

	await phone.getByRole("button", { name: /Walk-round/ }).click();
	await expect(phone.getByRole("heading", { name: "Before you go" })).toBeVisible();
	await expect(phone.getByText(/^<img src=/)).toBeVisible();
	await expect(phone.getByText("[run](javascript:alert(1))")).toBeVisible();
	const link = phone.getByRole("link", { name: "Yard map" });
	await expect(link).toHaveAttribute("href", "https://example.com/map.png");
	await expect(phone.locator("img")).toHaveCount(0);
	await expectAccessible(phone);
});
