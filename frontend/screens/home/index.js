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
