import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// Names carry what people typed, such as a van's name, which must not read as a path or a URL.
const UNSAFE_IN_NAME = /[\\/:*?"<>|#%]/g;

export async function saveTextFile({ name, text, mimeType }) {
	const file = new File(Paths.cache, name.replace(UNSAFE_IN_NAME, "-"));
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
