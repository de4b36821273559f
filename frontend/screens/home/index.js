import { isWeb } from "../../utils/platform.js";

export const screens = [
	{
		name: "Home",
		path: "home",
		title: "Home",
		ability: "home.view",
		load: () => import("./HomeScreen.js"),
		menu: { label: "Home", icon: "home", group: "Operations", order: 10, tab: true },
	},
];

// Reminders, which a closed browser tab could not give.
export const loadBackground = isWeb ? undefined : () => import("./Background.js");
