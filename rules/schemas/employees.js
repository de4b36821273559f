import { z } from "zod";
import { ROLES } from "../abilities.js";
import { date, email, oneOf, optionalText, orBlank, personName, text } from "./fields.js";

const EMPLOYEE_STATUSES = ["active", "onLeave", "terminated"];

const transporterKey = (transporterId) => transporterId.replace(/\s/g, "").toUpperCase();

export const employeeSchema = z.object({
	fullName: personName(),
	phone: optionalText(40),
	email: orBlank(email()),
	role: oneOf(ROLES).optional(),
	status: oneOf(EMPLOYEE_STATUSES).optional(),
	hireDate: orBlank(date()),
	transporterId: orBlank(text(40).transform((value) => transporterKey(value) || null)),
	notes: optionalText(4000),
});
