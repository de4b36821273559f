export const screens = [
	{
		name: "UnsentChanges",
		path: "unsent",
		title: "Unsent changes",
		load: () => import("./UnsentChangesScreen.js"),
	},
];
