// Part of the service worker. A tab that is open during an upgrade still loads its own release's
// screens on demand, so those are set aside before the new release clears them away.
const MOST_FILES = 300;

async function keepEarlierReleases() {
	const kept = await caches.open("earlier-releases");
	const precacheName = (await caches.keys()).find((name) => name.includes("-precache-"));
	if (!precacheName || !self.registration.active) return;

	const precache = await caches.open(precacheName);
	for (const request of await precache.keys()) {
		if (request.url.includes("/_expo/")) await kept.put(request, await precache.match(request));
	}
	const oldest = (await kept.keys()).slice(0, -MOST_FILES);
	await Promise.all(oldest.map((request) => kept.delete(request)));
}

self.addEventListener("install", (event) => event.waitUntil(keepEarlierReleases()));
