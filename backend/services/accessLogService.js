// `about` is a user, an invite or anything else with an employeeId. With no actor, the entry is
// the doing of `details.byEmployeeId`, or else of the server's shell.
export const logAccess = ({ actor, db, timestamp }, action, about, details) =>
	db.accessEvents.insert({
		at: timestamp,
		action,
		employeeId: about.employeeId,
		byEmployeeId: actor?.employeeId,
		...details,
	});
