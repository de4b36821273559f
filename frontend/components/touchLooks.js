import { themedStyles } from "../theme/index.js";

export const useTouchLooks = themedStyles((colors) => ({
	hover: { backgroundColor: colors.wash },
	pressed: { opacity: 0.8 },
	disabled: { opacity: 0.5 },
}));
