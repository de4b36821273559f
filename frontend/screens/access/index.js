const ability = "access.manage";

export const screens = [
	{
		name: "People",
		path: "people",
		title: "Team access",
		ability,
		load: () => import("./PeopleScreen.js"),
		menu: { label: "Team access", icon: "id-card", group: "People", order: 82 },
	},
	{
		name: "PersonAccess",
		path: "people/:id",
		title: "Access",
		ability,
		load: () => import("./PersonAccessScreen.js"),
	},
	{
		name: "InviteStaff",
		path: "invite-staff",
		title: "Invite staff",
		ability,
		load: () => import("./InviteStaffScreen.js"),
	},
	{
		name: "AccessLog",
		path: "access-log",
		title: "Access log",
		ability,
		load: () => import("./AccessLogScreen.js"),
	},
];
