import { StyleSheet, View } from "react-native";
import { radius } from "../theme/index.js";
import { useTints } from "../theme/tints.js";
import { Icon } from "./Icon.js";

export function IconTile({ icon, tone = "blue", size = 36, round }) {
	const tints = useTints();
	return (
		<View style={[styles.tile, round && styles.round, tints[tone], { width: size, height: size }]}>
			<Icon name={icon} tone={tone} size={Math.round(size / 2)} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { borderRadius: radius.tile, alignItems: "center", justifyContent: "center" },
	round: { borderRadius: radius.pill },
});
