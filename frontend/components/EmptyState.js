import { View } from "react-native";
import { radius, space, themedStyles } from "../theme/index.js";
import { Button } from "./Button.js";
import { IconTile } from "./IconTile.js";
import { Txt } from "./Txt.js";

export function EmptyState({ icon = "file-tray-outline", tone = "blue", title, text, action }) {
	const styles = useStyles();
	return (
		<View style={styles.box}>
			<IconTile round icon={icon} tone={tone} size={64} />
			<Txt variant="heading" center style={styles.spaced}>
				{title}
			</Txt>
			{Boolean(text) && (
				<Txt tone="quiet" center style={styles.text}>
					{text}
				</Txt>
			)}
			{action && <Button small style={styles.spaced} {...action} />}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	box: {
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.lg,
		paddingVertical: space.xxl,
		borderRadius: radius.card,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.tones.neutral.edge,
	},
	spaced: { marginTop: space.md },
	text: { maxWidth: 380 },
}));
