import { PASSWORD } from "../../backend/testing/stationBuilder.js";

export const button = (page, name) =>
	page.getByRole("button", { name, exact: typeof name === "string" });

export const field = (page, name) => page.getByRole("textbox", { name, exact: true });

export const heading = (page, name) => page.getByRole("heading", { name, exact: true, level: 1 });

export async function signIn(page, { email }, password = PASSWORD) {
	await field(page, "Email").fill(email);
	await field(page, "Password").fill(password);
	await button(page, "Sign in").click();
}

// Everything that the page keeps, as one text.
export const storedText = (page) =>
	page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
