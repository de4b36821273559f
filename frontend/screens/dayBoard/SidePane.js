import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../theme/index.js";

// Below this, the sidebar and a pane would leave the rows too narrow for their columns.
const ROOM_FROM = 1260;

// The board, with `beside` at its right on a desktop and `below` under it otherwise.
export function SidePane({ beside, below, width, children }) {
	const hasRoom = useWindowDimensions().width >= ROOM_FROM;
	return (
		<View style={[styles.fill, hasRoom && styles.across]}>
			<View style={styles.fill}>{children}</View>
			{hasRoom ? <View style={[styles.pane, { width }]}>{beside}</View> : below}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	across: { flexDirection: "row" },
	pane: { paddingTop: space.sm, paddingRight: space.lg, paddingBottom: space.lg },
});
