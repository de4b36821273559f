import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "../theme/index.js";
import { useTints } from "../theme/tints.js";
import { initials } from "../utils/words.js";
import { Txt } from "./Txt.js";

// Amber and red are left out: beside a name they would read as a status.
const TONES = ["blue", "violet", "green", "neutral"];

function toneFor(name) {
	return TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];
}

export const Avatar = memo(function Avatar({ name, size = 36 }) {
	const tints = useTints();
	const tone = toneFor(name ?? "");
	return (
		<View aria-hidden style={[styles.circle, tints[tone], { width: size, height: size }]}>
			<Txt variant={size > 48 ? "figure" : "small"} tone={tone} allowFontScaling={false}>
				{initials(name ?? "")}
			</Txt>
		</View>
	);
});

const styles = StyleSheet.create({
	circle: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
