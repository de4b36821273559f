import { releaseProxy } from "./support/releaseProxy.js";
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

test.describe("a new release", () => {
	const withReleases = test.extend({
		async releases({ server }, use) {
			const proxy = await releaseProxy(server.url);
			await use(proxy);
			proxy.close();
		},
	});

	async function openInstalled({ openDevice, releases }) {
		const page = await openDevice({ path: `${releases.url}/app/` });
		await waitForOfflineCopy(page);
		await page.reload();
		await expect(firstHeading(page)).toBeVisible();
		return page;
	}

	const expectRelease = (page, number) =>
		expect(page.locator("body")).toHaveAttribute("data-release", String(number), {
			timeout: 30_000,
		});

	withReleases("replaces the app as it opens", async ({ openDevice, releases }) => {
		const page = await openInstalled({ openDevice, releases });
		releases.publish();
		await page.reload();
		await expectRelease(page, 2);
	});

	withReleases("waits for a reload once someone has typed", async ({ openDevice, releases }) => {
		const page = await openInstalled({ openDevice, releases });
		const field = page.getByRole("textbox").first();
		await field.fill("half typed");
		releases.publish();
		await page.evaluate(
			() =>
				new Promise((resolve) => {
					navigator.serviceWorker.addEventListener("controllerchange", () => resolve());
					window.dispatchEvent(new Event("focus"));
				}),
		);
		await waitForOfflineCopy(page);
		await expect(field).toHaveValue("half typed");
		await expectRelease(page, 1);

		await page.context().setOffline(true);
		await page.reload();
		await expectRelease(page, 2);
	});
});
