export const screens = [
	{
		name: "DeletionRequests",
		path: "deletion-requests",
		title: "Deletion requests",
		ability: "deletion.complete",
		load: () => import("./DeletionRequestsScreen.js"),
	},
];
