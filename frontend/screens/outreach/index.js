export const screens = [
	{
		name: "Outreach",
		path: "outreach",
		title: "Outreach",
		ability: "outreach.send",
		load: () => import("./OutreachScreen.js"),
		menu: { label: "Outreach", icon: "megaphone", group: "Performance", order: 76 },
	},
];
