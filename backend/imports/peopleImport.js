import { z } from "zod";
import { remembered } from "../../rules/remembered.js";
import { employeeSchema } from "../../rules/schemas/employees.js";
import { addEmployee, editEmployee } from "../services/employeeService.js";
import { hasLeft } from "../services/employment.js";
import { unusedInvites } from "../services/grantService.js";
import { code, keyOf, keyword, name, paragraphs, phone, words } from "./cells.js";
import { dateReader } from "./dateCells.js";
import { openDirectory } from "./directory.js";
import { badRow, Skip } from "./runImport.js";

const status = keyword(
	{
		active: ["active", "employed", "onboarding"],
		onLeave: ["onleave", "leave", "inactive"],
		terminated: ["terminated", "offboarded"],
	},
	"active, on leave, inactive or terminated",
);

const role = keyword(
	{
		driver: ["driver", "helper", "helperdriver", "deliveryassociate", "da"],
		dispatcher: ["dispatcher", "dispatch"],
		manager: ["manager", "operationsmanager"],
		owner: ["owner"],
	},
	"driver, dispatcher, manager or owner",
);

export const TRANSPORTER_ID = { titles: ["transporterid", "transporter"], read: code };

const NAME_TITLES = ["fullname", "name", "nameandid", "employeename", "drivername"];
const PHONE_TITLES = ["phone", "phonenumber", "personalphonenumber", "personalphone"];

const layout = {
	one: "person",
	many: "people",
	needs: [["fullName", "firstName"]],
	foreign: ["vin", "plate", "licenseplate", "licenseplatenumber"],
	columns: {
		fullName: { titles: [...NAME_TITLES, "deliveryassociate", "employee", "driver"], read: name },
		firstName: { titles: ["firstname", "givenname"], read: name },
		lastName: { titles: ["lastname", "surname", "familyname"], read: name },
		transporterId: TRANSPORTER_ID,
		phone: {
			titles: [...PHONE_TITLES, "mobile", "mobilephone", "mobilenumber", "cell", "cellphone"],
			read: phone,
		},
		workPhone: { titles: ["workphonenumber", "workphone"], read: phone },
		email: { titles: ["email", "emailaddress"], read: words },
		status: { titles: ["status", "employmentstatus"], read: status },
		role: { titles: ["role"], read: role },
		hireDate: { titles: ["hiredate", "datehired", "hired", "startdate"], readerFor: dateReader },
		notes: { titles: ["notes", "note"], read: paragraphs },
	},
};

function withWholeName({ firstName, lastName, ...values }) {
	const joined = [firstName, lastName].filter(Boolean).join(" ");
	// Beside a surname column, "Name" is the first name.
	const lacksSurname = !firstName && lastName && !values.fullName?.includes(lastName);
	const fullName = lacksSurname ? `${values.fullName ?? ""} ${lastName}` : values.fullName;
	return { ...values, fullName: fullName ?? (joined || undefined) };
}

const phoneKey = (person) => person.phone?.replace(/\D/g, "").slice(-10);
const keyOfName = remembered(keyOf);
const nameKey = (person) => keyOfName(person.fullName ?? "");

const KEYS = {
	transporterId: (person) => person.transporterId,
	email: (person) => person.email,
	name: nameKey,
	phone: phoneKey,
	nameAndPhone: (person) => phoneKey(person) && `${nameKey(person)} ${phoneKey(person)}`,
};

function findPerson({ sharing, agree }, { workPhone, ...row }, taken) {
	const values = { phone: workPhone, ...row };
	const [byId] = sharing("transporterId", values);
	if (byId) return byId;

	const hasNoOtherId = (person) => agree("transporterId", person, values);
	const byEmail = sharing("email", values);
	if (byEmail.length > 0 && !byEmail.some(hasNoOtherId)) {
		throw badRow("Someone with another transporter id already has this email.");
	}
	// One file can list two people of one name, if their phones or emails differ.
	const isNamesake = (person) =>
		!agree("email", person, values) || (taken.has(person.id) && !agree("phone", person, values));
	const matches = [
		byEmail,
		sharing("nameAndPhone", values),
		sharing("name", values).filter((person) => !isNamesake(person)),
	]
		.map((people) => people.filter(hasNoOtherId))
		.find((people) => people.length > 0);
	if (matches?.length > 1) {
		throw badRow("More than one person fits this row. Add a transporter id to tell them apart.");
	}
	return matches?.[0];
}

async function savePerson(station, people, stored, { workPhone, role, ...values }, warn) {
	if (stored && hasLeft(stored)) {
		throw new Skip("This person is terminated, and an import never rehires. Rehire them in HR.");
	}
	if (workPhone && !values.phone && !stored?.phone) values.phone = workPhone;
	if (values.status === "terminated") {
		values.status = "onLeave";
		warn("Put on leave, since an import never ends access. Terminate them in HR.");
	}
	if (stored) {
		if (role && role !== stored.role)
			warn(`Stays a ${stored.role}: an import never changes a role.`);
		const isNewEmail = values.email && values.email !== stored.email;
		if (isNewEmail && (await unusedInvites(station, { employeeId: stored.id })).length > 0) {
			delete values.email;
			warn("Keeps the stored email, since a new one would cancel their invite. Change it in HR.");
		}
		return editEmployee(station, { ...values, id: stored.id });
	}
	if (!values.fullName) throw badRow("The name is blank, and a new person needs one.");
	if (people.sharing("name", values).length > 0) warn("Added beside someone of the same name.");
	return addEmployee(station, { ...values, role });
}

export const importer = {
	url: import.meta.url,
	layout,
	schema: z.preprocess(
		withWholeName,
		employeeSchema.partial().extend({ workPhone: employeeSchema.shape.phone }),
	),
	async begin(station) {
		const people = openDirectory(await station.db.employees.find(), KEYS);
		return {
			find: (values, taken) => findPerson(people, values, taken),
			save: (...row) => savePerson(station, people, ...row),
			remember: people.remember,
			nameOf: (person) => person.fullName,
		};
	},
};
