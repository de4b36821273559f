import { memo } from "react";
import { View } from "react-native";
import { radius, themedStyles } from "../theme/index.js";
import { useTints } from "../theme/tints.js";
import { initials } from "../utils/words.js";
import { Txt } from "./Txt.js";

// Amber and red are left out: beside a name they would read as a status.
const TONES = ["blue", "violet", "green", "neutral"];

function toneFor(name) {
	return TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];
}

export const Avatar = memo(function Avatar({ name, size = 36 }) {
	const styles = useStyles();
	const tints = useTints();
	const tone = toneFor(name ?? "");
	return (
		<View aria-hidden style={[styles.ground, { width: size, height: size }]}>
			<View style={[styles.circle, tints[tone]]}>
				<Txt variant={size > 48 ? "figure" : "small"} tone={tone} allowFontScaling={false}>
					{initials(name ?? "")}
				</Txt>
			</View>
		</View>
	);
});

const useStyles = themedStyles((colors) => ({
	// On a highlighted or hovered row the tint alone would leave the letters too little contrast.
	ground: { borderRadius: radius.pill, backgroundColor: colors.card },
	circle: { flex: 1, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
}));
