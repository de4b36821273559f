export const screens = [
	{
		name: "Schedule",
		path: "schedule",
		title: "Schedule",
		ability: "schedule.edit",
		load: () => import("./ScheduleScreen.js"),
		menu: { label: "Schedule", icon: "calendar", group: "Operations", order: 40 },
	},
	{
		name: "ShiftTypes",
		path: "schedule/shift-types",
		title: "Shift types",
		ability: "schedule.edit",
		load: () => import("./ShiftTypesScreen.js"),
	},
	{
		name: "MySchedule",
		path: "my-schedule",
		title: "My Schedule",
		ability: "schedule.viewOwn",
		load: () => import("./MyScheduleScreen.js"),
		menu: { label: "My Schedule", icon: "calendar", group: "Operations", order: 40, tab: true },
	},
];
