export const screens = [
	{
		name: "Dashboard",
		path: "dashboard",
		title: "Dashboard",
		ability: "dashboard.view",
		load: () => import("./DashboardScreen.js"),
		menu: { label: "Dashboard", icon: "grid", group: "Operations", order: 10, tab: true },
	},
];
