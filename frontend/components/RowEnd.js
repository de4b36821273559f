import { StyleSheet } from "react-native";
import { Column, Row } from "./Layout.js";
import { useIsTextLarge } from "./useIsTextLarge.js";

// Two things at a ListRow's end, one above the other. Large text moves them below its words.
export function RowEnd({ children }) {
	if (useIsTextLarge()) return <Row wrap>{children}</Row>;
	return (
		<Column gap="xxs" style={styles.stacked}>
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({ stacked: { alignItems: "flex-end" } });
