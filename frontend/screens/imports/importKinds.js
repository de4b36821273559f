export const importKinds = {
	employees: {
		label: "People",
		nouns: ["person", "people"],
		list: "HR",
		source: "Use the roster from your carrier's portal, or a list of your own.",
		needed: "fullName",
		optional: "phone, email, transporterId, status, role, hireDate, notes",
		promise: "An import never ends anyone's access, rehires or changes a role.",
	},
	vehicles: {
		label: "Vans",
		nouns: ["van", "vans"],
		list: "Fleet",
		source: "Use the fleet export from your carrier's portal, or a list of your own.",
		needed: "name, plate",
		optional: "vin, type, status",
		promise: "An import can ground a van, but never returns one to service.",
	},
	scorecards: {
		label: "Scorecards",
		nouns: ["scorecard", "scorecards"],
		list: "Scorecards",
		source: "Use the weekly download from your carrier's portal, or a list of your own.",
		needed: "transporterId, weekStart, overallScore",
		optional:
			"packagesDelivered, deliveryCompletionRate, dcrDefects, customerFeedbackScore, safetyEvents, seatbeltRate, speedingEvents",
		promise: "Drivers are found by transporter id, so import your people first.",
	},
};
