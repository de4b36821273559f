import { StyleSheet, View } from "react-native";
import { space, useIsRoomy } from "../theme/index.js";
import { IconTile } from "./IconTile.js";
import { Panel } from "./Panel.js";
import { Txt } from "./Txt.js";

export function Tile({ icon, tone, figure, caption, hint, onPress }) {
	return (
		<Panel onPress={onPress} style={useIsRoomy() ? styles.quarter : styles.half}>
			<IconTile icon={icon} tone={tone} />
			<View>
				<Txt variant="figure">{figure}</Txt>
				<Txt variant="caption">{caption}</Txt>
				{Boolean(hint) && (
					<Txt variant="small" tone="blue" style={styles.hint}>
						{hint}
					</Txt>
				)}
			</View>
		</Panel>
	);
}

export function TileGrid({ children }) {
	return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
	half: { flexGrow: 1, flexBasis: "40%" },
	quarter: { flexGrow: 1, flexBasis: "20%" },
	hint: { marginTop: space.xs },
});
