import { Pressable } from "react-native";
import { useTouchLooks } from "./touchLooks.js";

// Whatever can be pressed. The web has a twin.
export function Touchable({ role = "button", label, style, hoverStyle, disabled, ...rest }) {
	const looks = useTouchLooks();
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			style={({ pressed }) => [
				style,
				pressed && [hoverStyle ?? looks.hover, looks.pressed],
				disabled && looks.disabled,
			]}
			{...rest}
		/>
	);
}
