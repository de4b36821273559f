import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { radius } from "../../theme/index.js";
import { QR_COLORS, qrShape } from "./qrShape.js";

const SIDE = 196;

export function QrCode({ text, label }) {
	const { viewBox, path } = useMemo(() => qrShape(text), [text]);
	return (
		<View accessible role="img" aria-label={label} style={styles.paper}>
			<Svg width={SIDE} height={SIDE} viewBox={viewBox}>
				<Path d={path} stroke={QR_COLORS.ink} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	paper: { alignSelf: "center", borderRadius: radius.field, backgroundColor: QR_COLORS.paper },
});
