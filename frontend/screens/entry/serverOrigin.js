// A plain host name, so that the address which a question shows is the one that will be used.
const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)(?:[/?#].*)?$/;

// Reads a typed address or a pasted link. Gives { origin } or { fault }.
export function serverOrigin(address, allowsPlainHttp) {
	const [, scheme = "https", host] = ADDRESS.exec(address.trim().toLowerCase()) ?? [];
	if (!host) return { fault: "Enter an address, such as ops.example.com" };
	if (scheme === "http" && !allowsPlainHttp) {
		return { fault: "Use an https address. The app does not connect unencrypted" };
	}
	return { origin: `${scheme}://${host}`.replace(/^(https:.*):443$/, "$1") };
}
