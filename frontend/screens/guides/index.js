export const screens = [
	{
		name: "Guides",
		path: "guides",
		title: "Guides",
		ability: "guides.read",
		load: () => import("./GuidesScreen.js"),
		menu: { label: "Guides", icon: "book", group: "People", order: 86 },
	},
	{
		name: "Guide",
		path: "guides/:id",
		title: "Guide",
		ability: "guides.read",
		load: () => import("./GuideScreen.js"),
	},
	{
		name: "GuideForm",
		path: "write-guide/:id?",
		title: "New guide",
		ability: "guides.edit",
		load: () => import("./GuideFormScreen.js"),
	},
];
