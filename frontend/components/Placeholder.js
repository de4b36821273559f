import { useEffect, useState } from "react";
import { Animated, View } from "react-native";
import { radius, space, themedStyles } from "../theme/index.js";
import { isWeb } from "../utils/platform.js";

export function Placeholder({ rows = 4, height = 58 }) {
	const styles = useStyles();
	const [opacity] = useState(() => new Animated.Value(1));

	useEffect(() => {
		const fadeTo = (toValue) =>
			Animated.timing(opacity, {
				toValue,
				duration: 700,
				useNativeDriver: !isWeb,
				isInteraction: false,
			});
		const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
		pulse.start();
		return () => pulse.stop();
	}, [opacity]);

	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label="Loading"
			style={[styles.rows, { opacity }]}
		>
			{Array.from({ length: rows }, (_, index) => (
				<View key={index} style={[styles.block, { height }]} />
			))}
		</Animated.View>
	);
}

const useStyles = themedStyles((colors) => ({
	rows: { gap: space.sm },
	block: { borderRadius: radius.button, backgroundColor: colors.hairline },
}));
