import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../theme/index.js";
import { useTints } from "../theme/tints.js";
import { Icon } from "./Icon.js";
import { Txt } from "./Txt.js";

export const StatusChip = memo(function StatusChip({ label, icon, tone = "neutral" }) {
	const tints = useTints();
	return (
		<View style={[styles.chip, tints[tone]]}>
			{icon && <Icon name={icon} tone={tone} size={14} />}
			<Txt variant="small" tone={tone}>
				{label}
			</Txt>
		</View>
	);
});

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.sm,
		paddingVertical: space.xs,
		borderRadius: radius.tile,
		borderWidth: 1,
	},
});
