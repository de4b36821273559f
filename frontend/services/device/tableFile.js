import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

const MIME_TYPES = [
	"text/csv",
	"text/comma-separated-values",
	"text/tab-separated-values",
	"text/plain",
	"application/vnd.ms-excel",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

const OFFERED_TYPES = Platform.select({
	web: [".csv", ".tsv", ".txt", ".xlsx", ...MIME_TYPES],
	ios: MIME_TYPES,
	// Android's file providers often label a downloaded CSV as unknown bytes.
	android: [...MIME_TYPES, "application/csv", "application/octet-stream"],
});

export async function pickTableFile() {
	const { assets } = await getDocumentAsync({ type: OFFERED_TYPES, base64: false });
	if (!assets?.length) return null;
	const [{ name, uri, mimeType, file }] = assets;
	// Only a browser gives a File. React Native's FormData reads from the uri instead.
	return { name, formPart: file ?? { uri, name, type: mimeType ?? "application/octet-stream" } };
}
