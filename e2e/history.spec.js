import { expect, test } from "./support/fixtures.js";

const openFromSidebar = (page, name) =>
	page.getByRole("navigation").getByRole("link", { name }).click();

async function expectOn(page, title, path) {
	await expect(page.getByRole("heading", { name: title, level: 1 })).toBeVisible();
	await expect(page).toHaveURL(`/app/${path}`);
}

test("Back and Forward retrace a jump from an inner screen to the sidebar", async ({
	station,
	openDevice,
}) => {
	const desk = await openDevice({ as: station.owner, path: "/app/chat" });
	await openFromSidebar(desk, "Schedule");
	await desk.getByRole("button", { name: "Shift types" }).click();
	await expectOn(desk, "Shift types", "schedule/shift-types");
	await openFromSidebar(desk, "Roll Call");
	await expectOn(desk, "Roll Call", "roll-call");

	await desk.goBack();
	await expectOn(desk, "Schedule", "schedule");
	await desk.goBack();
	await expectOn(desk, "Chat", "chat");
	await desk.goForward();
	await expectOn(desk, "Schedule", "schedule");

	await desk.getByRole("button", { name: "Shift types" }).click();
	await openFromSidebar(desk, "Chat");
	await expectOn(desk, "Chat", "chat");
	await desk.goBack();
	await expectOn(desk, "Schedule", "schedule");
});
