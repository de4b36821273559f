import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

// Keyboards, pickers and the window behind the app follow the chosen appearance.
export function paintSystem(appearance, colors) {
	Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
	setBackgroundColorAsync(colors.page);
}
