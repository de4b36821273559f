// What can be told about someone who has not signed in.
import { isIPv6 } from "node:net";
import { isLoopback } from "../../rules/addresses.js";

// The first match wins: Edge also calls itself Chrome, and Chrome Safari.
const BROWSERS = {
	Edge: /Edg\w*\//,
	Firefox: /Firefox|FxiOS/,
	Chrome: /Chrome|CriOS/,
	Safari: /Safari/,
	"The app": /okhttp|CFNetwork/,
};
const SYSTEMS = {
	Android: /Android|okhttp/,
	iOS: /iPhone|iPad|CFNetwork/,
	Windows: /Windows/,
	macOS: /Macintosh/,
	ChromeOS: /CrOS/,
	Linux: /Linux/,
};

const FORWARDING_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

export const deviceName = (userAgent = "") =>
	[BROWSERS, SYSTEMS]
		.flatMap((table) => Object.keys(table).find((name) => table[name].test(userAgent)) ?? [])
		.join(" on ");

// One IPv6 customer holds a whole /64, so it counts as one address.
export function networkOf(ip = "") {
	// Some proxies report the port too, which is new with every connection.
	const address = ip.replace(/^\[(.*)\].*$|^(?:::ffff:)?([\d.]+)(?::\d+)?$/i, "$1$2");
	if (!isIPv6(address)) return address;
	const [head, tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
	const groups = [...head, ...Array(8 - head.length - tail.length).fill("0"), ...tail];
	return groups
		.slice(0, 4)
		.map((group) => parseInt(group, 16).toString(16))
		.join(":");
}

const isLoopbackUrl = (url) => URL.canParse(url) && isLoopback(new URL(url).hostname);

// The origin counts too: any web page that the operator has open can post to localhost.
const isAtServer = ({ socket, headers }) =>
	isLoopback(socket.remoteAddress) &&
	isLoopbackUrl(`http://${headers.host}`) &&
	(headers.origin === undefined || isLoopbackUrl(headers.origin)) &&
	!Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));

export const describeCaller = (request) => ({
	address: networkOf(request.ip),
	device: deviceName(request.headers["user-agent"]),
	isAtServer: isAtServer(request),
});
