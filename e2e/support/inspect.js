import { tmpdir } from "node:os";
import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { DESKTOP, PHONE, viewportFor } from "./device.js";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const SCHEMES = ["light", "dark"];
const SETTLE_MS = 400;
const GAP = 16;

async function findViolations(page) {
	const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).setLegacyMode().analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
	);
}

// Retries, since text that is still fading in fails the contrast rule.
export async function expectAccessible(page) {
	await expect(async () => expect(await findViolations(page)).toEqual([])).toPass({
		timeout: 20_000,
	});
}

// For looking at a screen while working on it: one picture of phone and desktop, light and dark.
export async function screenshotMatrix(page, name, folder = tmpdir()) {
	const viewport = page.viewportSize();
	const wasDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
	const rowHeight = viewportFor(DESKTOP).height + GAP;
	const shots = [];
	for (const [column, width] of [PHONE, DESKTOP].entries()) {
		await page.setViewportSize(viewportFor(width));
		for (const [row, colorScheme] of SCHEMES.entries()) {
			await page.emulateMedia({ colorScheme });
			await page.waitForTimeout(SETTLE_MS);
			const input = await page.screenshot();
			shots.push({ input, left: column * (PHONE + GAP), top: row * rowHeight });
		}
	}
	await page.setViewportSize(viewport);
	await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });

	const file = path.join(folder, `${name}.png`);
	const size = { width: PHONE + GAP + DESKTOP, height: 2 * rowHeight - GAP };
	await sharp({ create: { ...size, channels: 3, background: "gray" } })
		.composite(shots)
		.toFile(file);
	return file;
}
