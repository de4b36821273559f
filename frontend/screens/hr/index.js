export const screens = [
	{
		name: "HR",
		path: "hr",
		title: "HR",
		ability: "people.edit",
		load: () => import("./HRScreen.js"),
		menu: { label: "HR", icon: "people", group: "People", order: 80 },
	},
	{
		name: "Employee",
		path: "hr/employees/:id",
		title: "Employee",
		ability: "people.edit",
		load: () => import("./EmployeeScreen.js"),
	},
	{
		name: "EmployeeForm",
		path: "hr/employee-form/:id?",
		title: "Add employee",
		ability: "people.edit",
		load: () => import("./EmployeeFormScreen.js"),
	},
];
