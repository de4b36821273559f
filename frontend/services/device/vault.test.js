import AsyncStorage from "@react-native-async-storage/async-storage";
import { vault } from "./vault";

test("a secret is kept until erased, and never in ordinary storage", async () => {
	await vault.write("stationOps.session", "token");
	expect(await vault.read("stationOps.session")).toBe("token");
	expect(await AsyncStorage.getAllKeys()).toEqual([]);
	await vault.erase("stationOps.session");
	expect(await vault.read("stationOps.session")).toBeNull();
});
