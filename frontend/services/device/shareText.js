import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

export async function copyText(text) {
	if (!(await setStringAsync(text))) {
		throw new Error("Copying is blocked here. Select the text and copy it yourself.");
	}
}

// Resolves to what happened: "shared", "copied" or "cancelled".
export async function shareText(text) {
	try {
		const result = await Share.share({ message: text });
		return result?.action === "dismissedAction" ? "cancelled" : "shared";
	} catch (error) {
		if (error.name === "AbortError") return "cancelled";
		// Most desktop browsers have no share sheet.
		await copyText(text);
		return "copied";
	}
}
