import { expect, test, waitForOfflineCopy } from "./support/fixtures.js";

const firstHeading = (page) => page.getByRole("heading").first();

test("the web app opens at any of its addresses with no network", async ({ page, server }) => {
	await waitForOfflineCopy(page);
	await server.stop();
	await page.context().setOffline(true);
	await page.goto("/app/roll-call");
	await expect(firstHeading(page)).toBeVisible();
});

test("the offline copy never answers for the API", async ({ page }) => {
	await waitForOfflineCopy(page);
	const response = await page.goto("/health");
	expect(response.fromServiceWorker()).toBe(false);
});

test("the web app can be added to a home screen", async ({ page }) => {
	const devtools = await page.context().newCDPSession(page);
	const { errors, data } = await devtools.send("Page.getAppManifest");
	expect(errors).toEqual([]);
	const manifest = JSON.parse(data);
	expect(manifest).toMatchObject({ start_url: "/app/", display: "standalone" });
	for (const { src, type } of manifest.icons) {
		expect((await page.request.get(src)).headers()["content-type"]).toBe(type);
	}
});
