// Stand-ins for the native modules that every test of the app would otherwise have to mock.

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
	randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-notifications", () => require("./phoneNotifications.js"));
jest.mock("expo-secure-store", () => {
	const secrets = new Map();
	return {
		getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
		setItemAsync: jest.fn(async (key, text) => void secrets.set(key, text)),
		deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
	};
});
// Each persisted reducer leaves timers running for up to 5 s, which would outlive a Jest worker.
jest.mock("redux-persist", () => {
	const actual = jest.requireActual("redux-persist");
	return {
		...actual,
		persistReducer: (config, reducer) =>
			actual.persistReducer({ ...config, timeout: 0, throttle: 0 }, reducer),
	};
});
