import { StyleSheet } from "react-native";
import { useIsRoomy } from "../theme/index.js";
import { Row } from "./Layout.js";
import { ListRow } from "./ListRow.js";
import { Txt } from "./Txt.js";

// A row of a long list, whose one or two `columns` of text line up where there is room.
// Where there is not, `narrow` gives the props that say the same in less width.
export function ColumnRow({ columns = [], narrow, trailing, ...rest }) {
	if (!useIsRoomy()) return <ListRow trailing={trailing} {...rest} {...narrow} />;
	const cells = (
		<>
			{columns.map((text, index) => (
				<Txt key={index} variant="caption" numberOfLines={2} style={styles.column}>
					{text}
				</Txt>
			))}
			{trailing && <Row style={styles.end}>{trailing}</Row>}
		</>
	);
	return <ListRow {...rest} trailing={cells} />;
}

const styles = StyleSheet.create({
	column: { width: "21%" },
	end: { minWidth: 112, justifyContent: "flex-end" },
});
