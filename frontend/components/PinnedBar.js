import { View } from "react-native";
import { space, themedStyles, useIsWide } from "../theme/index.js";

export function PinnedBar({ children }) {
	const styles = useStyles();
	return <View style={[styles.bar, useIsWide() && styles.wide]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
	bar: {
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderTopWidth: 1,
		borderColor: colors.hairline,
	},
	wide: { flexDirection: "row", justifyContent: "flex-end", alignItems: "center" },
}));
