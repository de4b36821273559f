export const screens = [
	{
		name: "Scorecards",
		path: "scorecards",
		title: "Scorecards",
		ability: "scorecards.edit",
		load: () => import("./ScorecardsScreen.js"),
		menu: { label: "Scorecards", icon: "stats-chart", group: "Performance", order: 70 },
	},
	{
		name: "MyScorecard",
		path: "my-scorecard",
		title: "My Scorecard",
		ability: "scorecards.viewOwn",
		load: () => import("./MyScorecardScreen.js"),
		menu: { label: "My Scorecard", icon: "stats-chart", group: "Performance", order: 70 },
	},
	{
		name: "ScorecardWeek",
		path: "scorecard-week",
		title: "Week's scorecards",
		ability: "scorecards.edit",
		load: () => import("./ScorecardWeekScreen.js"),
	},
	{
		name: "Scorecard",
		path: "scorecards/:id",
		title: "Scorecard",
		ability: "scorecards.read",
		load: () => import("./ScorecardScreen.js"),
	},
	{
		name: "ScorecardForm",
		path: "scorecard-form",
		title: "Add scorecard",
		ability: "scorecards.edit",
		load: () => import("./ScorecardFormScreen.js"),
	},
];
