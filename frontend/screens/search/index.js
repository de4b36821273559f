export const screens = [
	{
		name: "Search",
		path: "search",
		title: "Search",
		ability: "search.open",
		load: () => import("./SearchScreen.js"),
		menu: { label: "Search", icon: "search", group: "Operations", order: 55 },
	},
	// Behind the magnifier in Chat, which is a driver's way in.
	{
		name: "ChatSearch",
		path: "chat-search",
		title: "Search",
		ability: "search.use",
		load: () => import("./ChatSearchScreen.js"),
	},
];
