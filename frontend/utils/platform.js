import { Platform } from "react-native";

export const isWeb = Platform.OS === "web";

// A browser scrolls a region by keyboard only when the region can take focus.
export const scrollerProps = {
	keyboardShouldPersistTaps: "handled",
	...(isWeb && { tabIndex: 0 }),
};

// A browser gives positioned text a layer of its own, and searches every layer on each tap.
export const inFlow = isWeb ? { position: "static" } : {};
