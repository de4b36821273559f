import { View } from "react-native";
import { radius, space, themedStyles, useRoomFor } from "../theme/index.js";
import { useTints } from "../theme/tints.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";
import { Txt } from "./Txt.js";

export const toneIcons = {
	blue: "information-circle",
	green: "checkmark-circle",
	amber: "warning",
	red: "alert-circle",
	violet: "sparkles",
	neutral: "information-circle",
};

export function Notice({ tone = "blue", icon = toneIcons[tone], title, text, action }) {
	const styles = useStyles();
	const tints = useTints();
	return (
		<View style={styles.ground}>
			<View role={tone === "red" ? "alert" : "status"} style={[styles.notice, tints[tone]]}>
				<Icon name={icon} tone={tone} />
				<View style={[styles.words, useRoomFor(110)]}>
					{Boolean(title) && <Txt variant="strong">{title}</Txt>}
					{Boolean(text) && (
						<Txt variant="caption" tone="text">
							{text}
						</Txt>
					)}
				</View>
				{action && <Button small variant="outlined" {...action} />}
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	// A tint straight on the paper page turns muddy.
	ground: { borderRadius: radius.button, backgroundColor: colors.card },
	notice: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.md,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.button,
		borderWidth: 1,
	},
	words: { paddingVertical: space.xs },
}));
