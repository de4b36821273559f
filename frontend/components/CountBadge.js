import { View } from "react-native";
import { radius, themedStyles } from "../theme/index.js";
import { Txt } from "./Txt.js";

export function CountBadge({ count, style }) {
	const styles = useStyles();
	if (!count) return null;
	return (
		<View style={[styles.badge, style]}>
			<Txt variant="small" tone="onFill" center maxFontSizeMultiplier={1.3}>
				{count > 99 ? "99+" : count}
			</Txt>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	badge: {
		minWidth: 18,
		paddingHorizontal: 5,
		paddingVertical: 1,
		borderRadius: radius.pill,
		backgroundColor: colors.fill,
	},
}));
