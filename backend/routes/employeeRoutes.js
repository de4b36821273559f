import { employeeSchema } from "../../rules/schemas/employees.js";
import { byId, flag } from "../../rules/schemas/fields.js";
import { addEmployee, editEmployee, previewLeaving } from "../services/employeeService.js";
import { resource } from "./resource.js";

export const routes = [
	...resource({
		path: "/employees",
		kind: "employees",
		abilities: { read: "people.read", write: "people.edit" },
		schema: employeeSchema,
		editSchema: employeeSchema.extend({ keepTerminated: flag() }).partial(),
		list: { by: "fullName" },
		create: addEmployee,
		edit: editEmployee,
	}),
	{
		method: "get",
		path: "/employees/:id/leaving",
		summary: "Preview what terminating someone would do",
		ability: "access.manage",
		params: byId,
		read: async (station, input) => ({ item: await previewLeaving(station, input) }),
	},
];
