import { Text } from "react-native";
import { inkOf, themedStyles, type } from "../theme/index.js";

export function Txt({ variant = "body", tone, level, center, style, ...rest }) {
	const styles = useStyles();
	const inks = useInks();
	const isQuiet = variant === "caption" || variant === "label";
	return (
		<Text
			{...(level && { role: "heading", "aria-level": level })}
			style={[
				styles[variant],
				inks[tone ?? (isQuiet ? "quiet" : "text")],
				center && styles.center,
				style,
			]}
			{...rest}
		/>
	);
}

const useStyles = themedStyles(() => ({ ...type, center: { textAlign: "center" } }));

const useInks = themedStyles((colors) =>
	Object.fromEntries(
		["text", "quiet", "onFill", ...Object.keys(colors.tones)].map((tone) => [
			tone,
			{ color: inkOf(colors, tone) },
		]),
	),
);
