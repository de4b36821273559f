import { Pressable } from "react-native";
import { themedStyles } from "../theme/index.js";
import { isWeb } from "../utils/platform.js";

const CHECKABLE_ROLES = ["radio", "checkbox", "switch"];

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
	const styles = useStyles();

	// React Native Web answers the space bar on buttons only.
	function pressOnSpace(event) {
		if (event.key !== " " || disabled) return;
		event.preventDefault();
		onPress(event);
	}

	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={onPress}
			{...(isWeb && CHECKABLE_ROLES.includes(role) && { onKeyDown: pressOnSpace })}
			style={({ hovered, pressed }) => [
				styles.base,
				style,
				(hovered || pressed) && !disabled && (hoverStyle ?? styles.hover),
				pressed && [styles.pressed, pressedStyle],
				disabled && styles.disabled,
			]}
			{...rest}
		/>
	);
}

const useStyles = themedStyles((colors) => ({
	// The focus ring is drawn inside, where a clipping card cannot hide it.
	base: { outlineOffset: -2 },
	hover: { backgroundColor: colors.wash },
	pressed: { opacity: 0.8 },
	disabled: { opacity: 0.5 },
}));
