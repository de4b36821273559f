import assert from "node:assert/strict";
import { it } from "node:test";
import { describeCaller, deviceName, networkOf } from "./caller.js";

it("counts an IPv6 /64, or an address with any port, as one address", () => {
	const alike = [
		["192.0.2.7", "::ffff:192.0.2.7", "192.0.2.7:50123"],
		["2001:db8::1", "2001:0DB8:0:0:aaaa:b:c:d", "[2001:db8::2]:443"],
		["2001:db8:0:1::"],
		["::1"],
	];
	const networks = alike.map((addresses) => [...new Set(addresses.map(networkOf))]);
	assert.deepEqual(networks, [["192.0.2.7"], ["2001:db8:0:0"], ["2001:db8:0:1"], ["0:0:0:0"]]);
});

it("names a device from its user agent, in words of our own", () => {
	const names = {
		"Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0": "Edge on Windows",
		"Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile Safari/537.36": "Chrome on Android",
		"Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1": "Safari on iOS",
		"StationOps/1 CFNetwork/1568 Darwin/24.0.0": "The app on iOS",
		"<script>": "",
	};
	for (const [agent, name] of Object.entries(names)) assert.equal(deviceName(agent), name);
});

it("takes a caller to be at the server only when everything says so", () => {
	const isAtServer = (headers, remoteAddress = "127.0.0.1") =>
		describeCaller({ socket: { remoteAddress }, headers: { host: "localhost:4700", ...headers } })
			.isAtServer;
	assert.equal(isAtServer({}), true);
	assert.equal(isAtServer({ host: "127.0.0.1", origin: "http://127.0.0.1:4700" }, "::1"), true);
	assert.equal(isAtServer({}, "192.0.2.7"), false);
	for (const headers of [
		{ host: "ops.example.com" },
		{ host: "localhost.example.com" },
		{ origin: "https://example.com" },
		{ origin: "null" },
		{ "x-forwarded-for": "127.0.0.1" },
		{ forwarded: "for=192.0.2.7" },
	]) {
		assert.equal(isAtServer(headers), false, JSON.stringify(headers));
	}
});
