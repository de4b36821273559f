import { printAsync } from "expo-print";

// The page cannot send the session's token, so its pictures must be data: addresses.
export async function printPage(html) {
	try {
		await printAsync({ html });
	} catch (error) {
		// iOS reports closing the print sheet as a failure.
		if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
	}
}
