import { useCallback, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useIsWide } from "../theme/index.js";
import { Row } from "./Layout.js";
import { Pill } from "./Pill.js";

// Keeps the chosen pill in view, since a link can choose one that is past the edge.
function useReveal(value) {
	const scroller = useRef(null);
	const places = useRef(new Map());
	const { width } = useWindowDimensions();

	const reveal = useCallback(() => {
		const place = places.current.get(value);
		if (!place) return;
		const margin = Math.max(0, (width - place.width) / 2);
		scroller.current?.scrollTo({ x: Math.max(0, place.x - margin), animated: false });
	}, [value, width]);
	useEffect(reveal, [reveal]);

	function notePlace(option, { nativeEvent }) {
		places.current.set(option, nativeEvent.layout);
		if (option === value) reveal();
	}

	return { scroller, notePlace };
}

export function FilterPills({ label = "Filter", options, value, onChange, wrap, disabled }) {
	// A mouse cannot scroll sideways, so wide screens always wrap.
	const wraps = useIsWide() || wrap;
	const { scroller, notePlace } = useReveal(value);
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
					onLayout={wraps ? undefined : (event) => notePlace(option.value, event)}
					onPress={() => onChange(option.value)}
				/>
			))}
		</Row>
	);
	if (wraps) return pills;
	return (
		<ScrollView
			ref={scroller}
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
