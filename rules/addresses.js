// Takes a host name or an IP address, as a URL or a socket writes it.
export const isLoopback = (host) =>
	/^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
