// React Native Web's Pressable renders on every hover, focus and press, and a tap brings five such
// renders before its result is drawn. CSS shows those states with none.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { StyleSheet, View } from "react-native";
import { useTouchLooks } from "./touchLooks.js";

// A browser presses buttons and links from the keyboard by itself.
const CHECKABLE_ROLES = ["radio", "checkbox", "switch"];
const PRESSING_KEYS = [" ", "Enter"];

const { sheet } = document.head.appendChild(document.createElement("style"));

function declarations(...looks) {
	return Object.assign(document.createElement("div").style, ...looks).cssText;
}

// StyleSheet has no pseudo-classes. Gives the data attribute that selects the rules written here.
const markFor = weakMapMemoize((hover, ...pressed) => {
	const touch = sheet.cssRules.length;
	const selector = `[data-touch="${touch}"]`;
	// On a touch screen :hover stays on whatever was tapped last.
	sheet.insertRule(`@media (hover: hover) { ${selector}:hover { ${declarations(hover)} } }`, touch);
	sheet.insertRule(`${selector}:active { ${declarations(hover, ...pressed)} }`, touch + 1);
	return { touch };
});

export function Touchable({
	role = "button",
	label,
	style,
	hoverStyle,
	pressedStyle,
	onPress,
	disabled,
	...rest
}) {
	const looks = useTouchLooks();

	function press(event) {
		event.stopPropagation();
		if (!disabled) onPress(event);
	}

	function pressByKey(event) {
		if (!PRESSING_KEYS.includes(event.key)) return;
		event.preventDefault();
		if (!event.repeat) press(event);
	}

	return (
		<View
			role={role}
			aria-label={label}
			aria-disabled={disabled}
			tabIndex={disabled ? -1 : 0}
			dataSet={
				disabled ? undefined : markFor(hoverStyle ?? looks.hover, looks.pressed, pressedStyle)
			}
			onClick={press}
			onKeyDown={CHECKABLE_ROLES.includes(role) ? pressByKey : undefined}
			style={[!disabled && styles.enabled, style, disabled && looks.disabled]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({
	// The focus ring is drawn inside, where a clipping card cannot hide it.
	enabled: { cursor: "pointer", touchAction: "manipulation", outlineOffset: -2 },
});
