import { View } from "react-native";
import { themedStyles } from "../theme/index.js";
import { Icon } from "./Icon.js";

export function BrandMark({ size = 56 }) {
	const styles = useStyles();
	return (
		<View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.3 }]}>
			<Icon name="cube" tone="onFill" size={Math.round(size * 0.55)} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	mark: { alignItems: "center", justifyContent: "center", backgroundColor: colors.fill },
}));
