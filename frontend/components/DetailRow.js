import { StyleSheet, View } from "react-native";
import { space } from "../theme/index.js";
import { Txt } from "./Txt.js";

export function DetailRow({ label, value, children }) {
	return (
		<View style={styles.row}>
			<Txt tone="quiet">{label}</Txt>
			{children ?? (
				<Txt selectable style={styles.value}>
					{value === "" ? "—" : (value ?? "—")}
				</Txt>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		alignItems: "center",
		alignContent: "center",
		columnGap: space.lg,
		minHeight: 48,
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
	},
	value: { flexShrink: 1, maxWidth: "100%", fontWeight: "600" },
});
