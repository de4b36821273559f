import { Text } from "react-native";
import { inkOf, themedStyles, type } from "../theme/index.js";
import { isWeb } from "../utils/platform.js";

// These start large. Doubled, a title would break in the middle of a word.
const MOST_GROWTH = { display: 1.3, title: 1.3, figure: 1.6, heading: 1.8 };

export function Txt({ variant = "body", tone, level, center, style, ...rest }) {
	const styles = useStyles();
	const inks = useInks();
	const isQuiet = variant === "caption" || variant === "label";
	return (
		<Text
			{...(level && { role: "heading", "aria-level": level })}
			maxFontSizeMultiplier={MOST_GROWTH[variant]}
			style={[
				styles.inFlow,
				styles[variant],
				inks[tone ?? (isQuiet ? "quiet" : "text")],
				center && styles.center,
				style,
			]}
			{...rest}
		/>
	);
}

const useStyles = themedStyles(() => ({
	...type,
	center: { textAlign: "center" },
	// A browser gives positioned text a layer of its own, and searches every layer on each tap.
	inFlow: isWeb ? { position: "static" } : {},
}));

const useInks = themedStyles((colors) =>
	Object.fromEntries(
		["text", "quiet", "onFill", ...Object.keys(colors.tones)].map((tone) => [
			tone,
			{ color: inkOf(colors, tone) },
		]),
	),
);
