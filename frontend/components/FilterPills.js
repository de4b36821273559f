import { ScrollView, StyleSheet } from "react-native";
import { useIsWide } from "../theme/index.js";
import { Row } from "./Layout.js";
import { Pill } from "./Pill.js";

export function FilterPills({ label = "Filter", options, value, onChange, wrap, disabled }) {
	// A mouse cannot scroll sideways, so wide screens always wrap.
	const wraps = useIsWide() || wrap;
	const pills = (
		<Row role="radiogroup" aria-label={label} wrap={wraps}>
			{options.map((option) => (
				<Pill
					key={String(option.value)}
					label={option.label}
					icon={option.icon}
					count={option.count}
					disabled={disabled || option.disabled}
					// A choice on a card needs a field's outline to show, most of all in the dark.
					outlined={wrap}
					selected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</Row>
	);
	if (wraps) return pills;
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller}
		>
			{pills}
		</ScrollView>
	);
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
