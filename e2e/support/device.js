import { shiftDate } from "./shiftDate.js";

export const PHONE = 390;
export const DESKTOP = 1440;

export const viewportFor = (width) => ({ width, height: width < 600 ? 844 : 900 });

function signedInStorage(origin, { token, user }) {
	const value = JSON.stringify({ server: origin, token, user });
	const localStorage = [{ name: "stationOps.session", value }];
	return { cookies: [], origins: [{ origin, localStorage }] };
}

async function reportFaults(context, faults) {
	context.on("weberror", (fault) =>
		faults.push(`Page error: ${fault.error().stack || fault.error()}`),
	);
	await context.exposeFunction("reportPolicyViolation", (text) => faults.push(text));
	await context.addInitScript(() =>
		document.addEventListener("securitypolicyviolation", (event) =>
			window.reportPolicyViolation(
				`Content policy: ${event.violatedDirective} blocked ${event.blockedURI}`,
			),
		),
	);
}

async function followClock(context, clock, clockErrorMs) {
	async function follow({ offset, move }) {
		const shift = { offset: offset + clockErrorMs, move };
		await context.addInitScript(shiftDate, shift);
		for (const page of context.pages()) {
			await page.evaluate(shiftDate, shift).catch((error) => {
				// A page that is loading gets the time from the script above.
				if (!/context was destroyed|has been closed/.test(error.message)) throw error;
			});
		}
	}
	await follow(clock.shift());
	context.on("close", clock.onMove(follow));
}

// A browser profile of its own, as separate from the others as one phone is from the next.
export async function createDevice({ browser, origin, clock, faults }, options) {
	const { as: session, width = DESKTOP, clockErrorMs = 0, ...contextOptions } = options;
	const context = await browser.newContext({
		baseURL: origin,
		viewport: viewportFor(width),
		storageState: session && signedInStorage(origin, session),
		...contextOptions,
	});
	await reportFaults(context, faults);
	await followClock(context, clock, clockErrorMs);
	return context;
}

// Resolves once the app would survive a reload with no network.
export async function waitForOfflineCopy(page) {
	await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}
