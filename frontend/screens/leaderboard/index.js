export const screens = [
	{
		name: "Leaderboard",
		path: "leaderboard",
		title: "Leaderboard",
		ability: "leaderboard.read",
		load: () => import("./LeaderboardScreen.js"),
		menu: { label: "Leaderboard", icon: "trophy", group: "Performance", order: 72 },
	},
];
