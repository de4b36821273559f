// Touchable's web twin, which Jest never loads.
import { button } from "./support/access.js";
import { figure, openBoard } from "./support/board.js";
import { eve, SHIFT_DAY } from "./support/driverDay.js";
import { expect, PHONE, test } from "./support/fixtures.js";

test.use({ startTime: eve("18:00") });

const FILL = "rgb(26, 107, 255)";
const HOVERED_FILL = "rgb(10, 88, 232)";
const CLEAR = "rgba(0, 0, 0, 0)";

test.beforeEach(async ({ station }) => {
	await station.schedule(SHIFT_DAY, await station.addEmployee("Ana Diaz"));
	await station.addVan("V1");
});

test("a button answers hover and press, and neither once it is disabled", async ({
	station,
	openDevice,
}) => {
	const desk = await openBoard(openDevice, "vans", { as: station.owner });
	const fill = button(desk, "Fill vans");
	await expect(fill).toHaveCSS("background-color", FILL);

	await fill.hover();
	await expect(fill).toHaveCSS("background-color", HOVERED_FILL);
	await desk.mouse.down();
	await expect(fill).toHaveCSS("opacity", "0.8");
	await expect(fill).toHaveCSS("transform", "matrix(0.96, 0, 0, 0.96, 0, 0)");
	await desk.mouse.up();

	await expect(fill).toBeDisabled();
	await expect(fill).toHaveCSS("background-color", FILL);
	await expect(fill).toHaveCSS("opacity", "0.5");
});

test("a tap on a touch screen leaves no hover behind", async ({ station, openDevice }) => {
	const options = { as: station.owner, width: PHONE, hasTouch: true, isMobile: true };
	const phone = await openBoard(openDevice, "roll-call", options);
	const chat = button(phone, /^Chat for /);
	await chat.tap();
	await expect(chat).toHaveAttribute("aria-expanded", "true");
	await chat.tap();
	await expect(chat).toHaveAttribute("aria-expanded", "false");
	await expect(chat).toHaveCSS("background-color", CLEAR);
});

test("Enter and Space choose a filter, and a held key flips a switch once", async ({
	station,
	openDevice,
}) => {
	const desk = await openBoard(openDevice, "roll-call", { as: station.owner });
	for (const [name, key] of [
		["1 Waiting", "Enter"],
		["1 Vans free", "Space"],
	]) {
		await figure(desk, name).press(key);
		await expect(figure(desk, name)).toBeChecked();
	}

	await desk.goto("/app/settings/station");
	const allowed = desk.getByRole("switch").first();
	await expect(allowed).not.toBeChecked();
	await allowed.focus();
	await desk.keyboard.down("Space");
	await desk.keyboard.down("Space");
	await desk.keyboard.up("Space");
	await expect(allowed).toBeChecked();
});
