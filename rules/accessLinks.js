// A link carries its code after "#", which browsers send to no server and so to no log.
const PURPOSES = ["invite", "reset"];

export const SIGN_IN_PATH = "sign-in";

const fragmentOf = (values) =>
	Object.entries(values)
		.map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
		.join("&");

export const webLink = ({ server, purpose, code, email }) =>
	`${server}/app/${SIGN_IN_PATH}#${fragmentOf({ [purpose]: code, email })}`;

export const phoneAppLink = ({ server, purpose, code, email }) =>
	`stationops://app/${SIGN_IN_PATH}#${fragmentOf({ [purpose]: code, email, server })}`;

// Gives { purpose, code, email, server }, or null when the fragment holds no code.
export function readLinkFragment(fragment) {
	const values = new URLSearchParams(fragment);
	const purpose = PURPOSES.find((name) => values.get(name));
	if (!purpose) return null;
	const [code, email, server] = [purpose, "email", "server"].map((name) => values.get(name) ?? "");
	return { purpose, code, email, server };
}
