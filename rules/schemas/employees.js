import { z } from "zod";
import { ROLES } from "../abilities.js";
import { date, email, oneOf, orBlank, personName, text } from "./fields.js";

export const EMPLOYEE_STATUSES = ["active", "onLeave", "terminated"];

export const transporterKey = (transporterId) => transporterId.replace(/\s/g, "").toUpperCase();

export const employeeSchema = z.object({
	fullName: personName(),
	phone: text(40).optional(),
	email: orBlank(email()),
	role: oneOf(ROLES).optional(),
	status: oneOf(EMPLOYEE_STATUSES).optional(),
	hireDate: orBlank(date()),
	transporterId: orBlank(text(40).transform((value) => transporterKey(value) || null)),
	notes: text(4000).optional(),
});
