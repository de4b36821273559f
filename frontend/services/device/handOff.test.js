// The modules that pass something to, or take it from, another app on the phone.
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { saveTextFile } from "./exportFile";
import { printPage } from "./printPage";
import { copyText, shareText } from "./shareText.js";
import { pickTableFile } from "./tableFile.js";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("an export replaces the last of its name, and the name is never a path", async () => {
	const save = (text) => saveTextFile({ name: "../V1/2.csv", text, mimeType: "text/csv" });
	await save("an earlier, longer export");
	await save("van,José");
	const [uri, { mimeType }] = shareAsync.mock.calls.at(-1);
	expect(uri).toBe(`${Paths.cache.uri}..-V1-2.csv`);
	expect(mimeType).toBe("text/csv");
	expect(await new File(uri).text()).toBe("van,José");
});

test("a picked table is ready for FormData, and cancelling gives null", async () => {
	const file = { name: "roster.csv", uri: "file:///cache/1.csv" };
	getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [file] });
	expect(await pickTableFile()).toEqual({
		name: "roster.csv",
		formPart: { ...file, type: "application/octet-stream" },
	});
	getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	expect(await pickTableFile()).toBeNull();
});

test("closing the print sheet is no failure, and anything else is", async () => {
	printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
	await printPage("<p>V1</p>");
	expect(printAsync).toHaveBeenCalledWith({ html: "<p>V1</p>" });
	printAsync.mockRejectedValueOnce(new Error("No printer"));
	await expect(printPage("<p>V1</p>")).rejects.toThrow("No printer");
});

test("sharing says whether it shared, was cancelled or copied", async () => {
	jest
		.spyOn(Share, "share")
		.mockResolvedValueOnce({ action: "sharedAction" })
		.mockResolvedValueOnce({ action: "dismissedAction" })
		.mockRejectedValueOnce(new Error("Share is not supported"));
	setStringAsync.mockResolvedValueOnce(true);
	expect(await shareText("one")).toBe("shared");
	expect(await shareText("two")).toBe("cancelled");
	expect(await shareText("three")).toBe("copied");
	expect(setStringAsync.mock.calls).toEqual([["three"]]);
});

test("a blocked clipboard is reported", async () => {
	setStringAsync.mockResolvedValueOnce(false);
	await expect(copyText("code")).rejects.toThrow("Copying is blocked");
});
