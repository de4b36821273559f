import { StyleSheet, View } from "react-native";
import { space } from "../theme/index.js";

export function Column({ gap = "md", grow, style, ...rest }) {
	return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = "sm", wrap, spread, style, ...rest }) {
	return (
		<View
			style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	grow: { flex: 1 },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
});
