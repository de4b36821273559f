import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { isWeb } from "../utils/platform.js";

// Unlike `display`, it keeps the layout, so that coming back to a screen only paints it.
const keepsLayout = isWeb && CSS.supports("content-visibility", "hidden");

// A browser would still tab into a screen that lies behind the current one.
export function useHiddenStyle() {
	return !useIsFocused() && isWeb && styles.hidden;
}

const styles = StyleSheet.create({
	hidden: keepsLayout ? { contentVisibility: "hidden" } : { display: "none" },
});
