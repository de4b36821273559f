import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Touchable } from "../../components/Touchable.js";
import { Txt } from "../../components/Txt.js";
import { radius, space } from "../../theme/index.js";
import { useTints } from "../../theme/tints.js";
import { timeRange } from "../../utils/dates.js";

export function ShiftChoice({ type: { name, start, end, tone }, current, onPress }) {
	const tints = useTints();
	return (
		<Touchable
			label={`${name} ${timeRange(start, end)}`}
			aria-current={current}
			onPress={onPress}
			style={[styles.choice, tints[tone]]}
		>
			<Txt variant="strong" tone={tone} style={styles.name}>
				{name}
			</Txt>
			{current && <Icon name="checkmark-circle" tone={tone} />}
			<Txt>{timeRange(start, end)}</Txt>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	choice: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		minHeight: 48,
		paddingHorizontal: space.lg,
		borderRadius: radius.field,
		borderWidth: 1,
	},
	name: { flex: 1 },
});
