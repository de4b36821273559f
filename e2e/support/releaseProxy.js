import { once } from "node:events";
import { createServer } from "node:http";

// Serves the server's web app as numbered releases, without touching the build that other tests
// share. A release differs in its page, which carries the number, and so in its service worker.
export async function releaseProxy(serverUrl) {
	let release = 1;

	function asRelease(path, type, bytes) {
		if (type.includes("html"))
			return String(bytes).replace("<body", `<body data-release="${release}"`);
		if (path === "/sw.js") return String(bytes).replace(/"index\.html",revision:"/, `$&${release}`);
		return bytes;
	}

	const proxy = createServer(async ({ url }, response) => {
		try {
			const answer = await fetch(serverUrl + url);
			const type = answer.headers.get("content-type") ?? "text/plain";
			const body = asRelease(url, type, Buffer.from(await answer.arrayBuffer()));
			response.writeHead(answer.status, { "Content-Type": type }).end(body);
		} catch (error) {
			response.destroy(error);
		}
	});
	await once(proxy.listen(0, "127.0.0.1"), "listening");

	return {
		url: `http://127.0.0.1:${proxy.address().port}`,
		publish: () => (release += 1),
		close: () => proxy.close().closeAllConnections(),
	};
}
