import { employeeSchema } from "../../rules/schemas/employees.js";
import { addEmployee, editEmployee } from "../services/employeeService.js";
import { resource } from "./resource.js";

export const routes = resource({
	path: "/employees",
	kind: "employees",
	abilities: { read: "people.read", write: "people.edit" },
	schema: employeeSchema,
	list: { by: "fullName" },
	create: addEmployee,
	edit: editEmployee,
});
