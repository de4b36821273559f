export const screens = [
	{
		name: "More",
		path: "more",
		title: "More",
		load: () => import("./MoreScreen.js"),
		menu: { label: "More", icon: "ellipsis-horizontal-circle", order: 1000, tab: true },
	},
];
