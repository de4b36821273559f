import { byDate, byDateAndEmployee } from "../../rules/schemas/schedule.js";
import { assignmentSchema, vanChangesSchema } from "../../rules/schemas/vans.js";
import { assignVan, changeVans, fillVans, unassignVan } from "../services/vanService.js";

const assigning = { kind: "vanAssignments", ability: "vans.assign" };
const row = { ...assigning, path: "/vans/:date/:employeeId", params: byDateAndEmployee };
const wholeDay = { ...assigning, method: "post", params: byDate };

export const routes = [
	{
		method: "get",
		path: "/vans",
		summary: "List a day's van assignments, tomorrow's unless a date is given",
		ability: "vans.read",
		kind: "vanAssignments",
		query: byDate.partial(),
		list: { by: "employeeId", where: ({ date }, { actor }) => ({ date: date ?? actor.tomorrow }) },
	},
	{
		...row,
		method: "put",
		summary: "Give someone a van",
		body: assignmentSchema,
		write: assignVan,
	},
	{ ...row, method: "delete", summary: "Take a van back", write: unassignVan },
	{
		...wholeDay,
		path: "/vans/:date/changes",
		summary: "Change several vans at once",
		body: vanChangesSchema,
		write: changeVans,
	},
	{
		...wholeDay,
		path: "/vans/:date/fill",
		summary: "Give a van to everyone who needs one",
		report: true,
		write: fillVans,
	},
];
