import { StyleSheet, View } from "react-native";
import { space } from "../theme/index.js";

export function Column({ gap = "md", grow, style, ...rest }) {
	return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = "sm", wrap, spread, style, ...rest }) {
	return (
		<View
			style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
			{...rest}
		/>
	);
}

// In a style sheet, since the web works an inline style out again on every render.
const gaps = StyleSheet.create(
	Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	grow: { flex: 1 },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
});
