export const screens = [
	{
		name: "Fleet",
		path: "fleet",
		title: "Fleet",
		ability: "fleet.edit",
		load: () => import("./FleetScreen.js"),
		menu: { label: "Fleet", icon: "bus", group: "Fleet", order: 60 },
	},
	{
		name: "VanForm",
		path: "van-form/:id?",
		title: "Add a van",
		ability: "fleet.edit",
		load: () => import("./VanFormScreen.js"),
	},
	{
		name: "Van",
		path: "fleet/:id",
		title: "Van",
		ability: "fleet.edit",
		load: () => import("./VanScreen.js"),
	},
];
