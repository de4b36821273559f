import { StyleSheet, Text } from "react-native";
import { type } from "../theme/index.js";
import { useInks } from "../theme/inks.js";
import { inFlow } from "../utils/platform.js";

// These start large. Doubled, a title would break in the middle of a word.
const MOST_GROWTH = { display: 1.3, title: 1.3, figure: 1.6, heading: 1.8 };

export function Txt({ variant = "body", tone, level, center, style, ...rest }) {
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

const styles = StyleSheet.create({ ...type, inFlow, center: { textAlign: "center" } });
