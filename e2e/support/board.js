// Finds things on Roll Call and Vans.
import { expect } from "@playwright/test";

// The spec gives an answer three seconds to reach another device.
export const LIVE_WITHIN = { timeout: 3000 };

export async function openBoard(openDevice, screen, options) {
	const page = await openDevice({ path: `/app/${screen}`, ...options });
	await expect(page.getByText(/^Live/)).toBeVisible({ timeout: 30_000 });
	return page;
}

export const crewRow = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}, `) });

export const figure = (page, name) => page.getByRole("radio", { name, exact: true });

// Van names by employee id, as the server has them.
export async function storedVans({ owner }, date) {
	const names = new Map((await owner.list("/vehicles")).map(({ id, name }) => [id, name]));
	const assignments = await owner.list(`/vans?date=${date}`);
	return Object.fromEntries(
		assignments.map(({ employeeId, vehicleId }) => [employeeId, names.get(vehicleId)]),
	);
}
