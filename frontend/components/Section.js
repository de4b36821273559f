import { Children } from "react";
import { View } from "react-native";
import { space, themedStyles } from "../theme/index.js";
import { Column, Row } from "./Layout.js";
import { Panel } from "./Panel.js";
import { Txt } from "./Txt.js";

export function Section({ title, action, plain, children }) {
	const styles = useStyles();
	return (
		<Column gap="sm">
			{Boolean(title) && (
				<Row spread wrap style={styles.heading}>
					<Txt variant="label" level={2}>
						{title}
					</Txt>
					{action}
				</Row>
			)}
			{plain ? (
				children
			) : (
				<Panel flush>
					{Children.toArray(children).map((child, index) => (
						<View key={child.key} style={index > 0 && styles.divided}>
							{child}
						</View>
					))}
				</Panel>
			)}
		</Column>
	);
}

const useStyles = themedStyles((colors) => ({
	heading: { paddingLeft: space.xs },
	divided: { borderTopWidth: 1, borderColor: colors.hairline },
}));
