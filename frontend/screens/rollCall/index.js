export const screens = [
	{
		name: "RollCall",
		path: "roll-call",
		title: "Roll Call",
		ability: "rollCall.read",
		load: () => import("./RollCallScreen.js"),
		menu: {
			label: "Roll Call",
			icon: "checkmark-circle",
			group: "Operations",
			order: 20,
			tab: true,
		},
	},
];
