import { openHttp } from "../../../frontend/services/http.js";
import { openSocket } from "../../../frontend/services/socket.js";
import { createClient } from "../../../frontend/store/client.js";
import { selectMirrored } from "../../../frontend/store/selectors.js";
import { memoryDevice } from "../../../frontend/testing/memoryDevice.js";

// Stored keys hold the server's address, so the device believes in this one wherever the server is.
const ADDRESS = "https://station.example";

export const newDevice = () => memoryDevice(ADDRESS);

export const clientOn = (device, server) =>
	createClient({
		...device,
		openHttp: (options) => openHttp({ ...options, server }),
		openSocket: (options) => openSocket({ ...options, server }),
	});

export const heldBy = (client, kind) =>
	Object.values(selectMirrored(client.store.getState(), kind).rows);
