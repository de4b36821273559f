import { StyleSheet } from "react-native";
import { space } from "../theme/index.js";
import { Row } from "./Layout.js";
import { Txt } from "./Txt.js";

export function DetailRow({ label, value, children }) {
	return (
		<Row spread gap="lg" style={styles.row}>
			<Txt tone="quiet" style={styles.label}>
				{label}
			</Txt>
			{children ?? (
				<Txt selectable style={styles.value}>
					{value === "" ? "—" : (value ?? "—")}
				</Txt>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm },
	label: { maxWidth: "60%" },
	value: { flex: 1, textAlign: "right", fontWeight: "600" },
});
