import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { createContext, memo, useContext } from "react";
import { Text } from "react-native";
import { measuredStyle } from "../theme/index.js";
import { useInks } from "../theme/inks.js";
import { inFlow } from "../utils/platform.js";

const FontReadyContext = createContext(false);

export function IconFontProvider({ children }) {
	// A browser on a slow line gives up waiting, yet still gets the font in the end.
	const [isLoaded, timedOut] = useFonts(Ionicons.font);
	return <FontReadyContext value={isLoaded || Boolean(timedOut)}>{children}</FontReadyContext>;
}

const glyphStyle = measuredStyle((size) => ({
	...inFlow,
	minWidth: size,
	fontFamily: Ionicons.getFontFamily(),
	fontSize: size,
	fontWeight: "normal",
	userSelect: "none",
}));

// Always decoration: the word beside it, or its button's label, carries the meaning.
// Plain text, since the library's component is three deep and a screen shows hundreds.
export const Icon = memo(function Icon({ name, size = 20, tone = "quiet" }) {
	const inks = useInks();
	const isReady = useContext(FontReadyContext);
	return (
		<Text aria-hidden allowFontScaling={false} style={[glyphStyle(size), inks[tone]]}>
			{isReady && String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help)}
		</Text>
	);
});
