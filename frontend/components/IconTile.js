import { StyleSheet, View } from "react-native";
import { measuredStyle, radius } from "../theme/index.js";
import { useTints } from "../theme/tints.js";
import { Icon } from "./Icon.js";

const square = measuredStyle((size) => ({ width: size, height: size }));

export function IconTile({ icon, tone = "blue", size = 36, round }) {
	const tints = useTints();
	return (
		<View style={[styles.tile, round && styles.round, tints[tone], square(size)]}>
			<Icon name={icon} tone={tone} size={Math.round(size / 2)} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { borderRadius: radius.tile, alignItems: "center", justifyContent: "center" },
	round: { borderRadius: radius.pill },
});
