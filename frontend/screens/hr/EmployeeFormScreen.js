import { grantableRoles, mayGrant } from "../../../rules/abilities.js";
import { employeeSchema } from "../../../rules/schemas/employees.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { DateField } from "../../components/form/MomentField.js";
import { SubmitButton } from "../../components/form/SubmitButton.js";
import { TextField } from "../../components/form/TextField.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Panel } from "../../components/Panel.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient, useRecord, useRecords, useViewer } from "../../store/hooks.js";
import { optionsOf, roleLabels } from "../../utils/words.js";
import { useIsLastOwner } from "../access/useIsLastOwner.js";
import { statusLooks } from "./looks.js";
import { MissingEmployee } from "./MissingEmployee.js";
import { queueSave } from "./writes.js";

const BLANK = {
	fullName: "",
	phone: "",
	email: null,
	role: "driver",
	status: "active",
	hireDate: null,
	transporterId: null,
	notes: "",
};
const STATUS_OPTIONS = optionsOf(statusLooks, ["active", "onLeave"]);
const NEEDS_CONNECTION = "Changing a role needs a connection. Nothing was saved.";

const fieldFault = (field, message) =>
	Object.assign(new Error(message), { fields: { [field]: message } });

function EmployeeForm({ employee, prefilled, navigation }) {
	const client = useClient();
	const notify = useNotify();
	const viewer = useViewer();
	const employees = useRecords("employees");
	const start = employee ?? prefilled;

	async function saveNow(body) {
		const request = { method: "patch", path: `/employees/${employee.id}`, body };
		await client.request(request).catch((error) => {
			throw error.status === 0 ? fieldFault("role", NEEDS_CONNECTION) : error;
		});
	}

	const form = useStationForm({
		schema: employeeSchema,
		defaults: Object.fromEntries(
			Object.entries(BLANK).map(([field, blank]) => [field, start[field] ?? blank]),
		),
		async onSubmit(values, changes) {
			// The server would say the same, but only after the form has closed.
			const holder = employees.find(
				({ id, transporterId }) =>
					transporterId && transporterId === values.transporterId && id !== employee?.id,
			);
			if (holder) {
				throw fieldFault("transporterId", `${holder.fullName} already has that transporter id.`);
			}
			const name = values.fullName;
			// This form never rehires, even if the person is terminated before its write arrives.
			const guard = changes.status && { keepTerminated: true };
			if (employee && changes.role) await saveNow({ ...changes, ...guard });
			else
				await queueSave(client, {
					kind: "employees",
					name,
					record: employee,
					values,
					changes,
					guard,
				});
			notify(`${name} was ${employee ? "saved" : "added"}`, { tone: "green" });
			navigation.goBack();
		},
	});

	const isLastOwner = useIsLastOwner(employee?.id);
	const mayChangeRole = !employee || (mayGrant(viewer.role, employee.role) && !isLastOwner);
	const roles = grantableRoles(viewer.role).map((value) => ({ value, label: roleLabels[value] }));
	return (
		<InnerPage
			title={employee ? "Edit employee" : "Add employee"}
			footer={<SubmitButton form={form} label="Save employee" />}
		>
			<Panel>
				<TextField form={form} name="fullName" label="Full name" kind="name" submits />
				<TextField form={form} name="phone" label="Phone" kind="phone" optional submits />
				<TextField
					form={form}
					name="email"
					label="Email"
					kind="email"
					autoComplete="off"
					editable={mayChangeRole || employee.id === viewer.employeeId}
					optional
					nullable
					submits
				/>
				<TextField
					form={form}
					name="transporterId"
					label="Transporter id"
					kind="code"
					hint="Scorecard imports find the driver by this."
					optional
					nullable
					submits
				/>
				<DateField form={form} name="hireDate" label="Hire date" optional />
			</Panel>
			<Panel>
				{mayChangeRole && (
					<ChoiceField form={form} name="role" label="Role" options={roles.reverse()} />
				)}
				{employee?.status !== "terminated" && (
					<ChoiceField form={form} name="status" label="Status" options={STATUS_OPTIONS} />
				)}
				<TextField
					form={form}
					name="notes"
					label="Notes"
					hint="Only owners and managers see these."
					optional
					multiline
				/>
			</Panel>
		</InnerPage>
	);
}

export function EmployeeFormScreen({ route, navigation }) {
	const { id, applicationId } = route.params ?? {};
	const employee = useRecord("employees", id);
	const applicant = useRecord("applications", applicationId);
	if (id && !employee) return <MissingEmployee />;
	const prefilled = applicant && {
		fullName: applicant.name,
		[applicant.contact.includes("@") ? "email" : "phone"]: applicant.contact,
	};
	return (
		<EmployeeForm
			key={id}
			employee={employee}
			prefilled={prefilled ?? {}}
			navigation={navigation}
		/>
	);
}
