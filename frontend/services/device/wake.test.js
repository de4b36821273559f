import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { onWake } from "./wake";

const lastCall = (mock) => mock.mock.calls.at(-1);

test("NetInfo is told to ping nobody", () => {
	expect(lastCall(NetInfo.configure)[0].reachabilityShouldRun()).toBe(false);
});

test("the foreground wakes the app, and the background does not", () => {
	const listener = jest.fn();
	const unsubscribe = onWake(listener);
	["inactive", "background", "active"].forEach((state) =>
		lastCall(AppState.addEventListener)[1](state),
	);
	expect(listener).toHaveBeenCalledTimes(1);

	unsubscribe();
	expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
	expect(NetInfo.addEventListener.mock.results.at(-1).value).toHaveBeenCalled();
});

test.each([
	[["wifi"], 0],
	[["wifi", "wifi", "none"], 0],
	[["none", "cellular"], 1],
	[["wifi", "cellular"], 1],
	[["wifi", "none", "wifi", "wifi"], 1],
])("the networks %j wake the app %i times", (types, wakes) => {
	const listener = jest.fn();
	onWake(listener);
	for (const type of types)
		lastCall(NetInfo.addEventListener)[0]({ type, isConnected: type !== "none" });
	expect(listener).toHaveBeenCalledTimes(wakes);
});
