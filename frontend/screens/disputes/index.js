export const screens = [
	{
		name: "Disputes",
		path: "disputes",
		title: "Disputes",
		ability: "disputes.edit",
		load: () => import("./DisputesScreen.js"),
		menu: { label: "Disputes", icon: "flag", group: "Performance", order: 74 },
	},
	{
		name: "Dispute",
		path: "disputes/:id",
		title: "Dispute",
		ability: "disputes.read",
		load: () => import("./DisputeScreen.js"),
	},
	{
		name: "DisputeForm",
		path: "dispute-form",
		title: "New dispute",
		ability: "disputes.edit",
		load: () => import("./DisputeFormScreen.js"),
	},
];
