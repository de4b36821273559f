import { randomUUID } from "node:crypto";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import { stationClient } from "../../testing/stationClient.js";

const person = (fullName, values) => ({
	id: randomUUID(),
	fullName,
	role: "driver",
	status: "active",
	phone: "",
	email: null,
	hireDate: null,
	transporterId: null,
	notes: "",
	...values,
});
const driver = person("Driver A", { transporterId: "T1" });
const leaver = person("Driver B", { status: "terminated" });
const boss = person("Owner C", { role: "owner" });
const posting = { id: randomUUID(), title: "Delivery driver", description: "", open: true };
const applicant = {
	id: randomUUID(),
	postingId: posting.id,
	name: "Applicant D",
	contact: "d@example.com",
	stage: "offer",
	appliedAt: "2027-01-10T15:00:00.000Z",
};
const records = {
	employees: [driver, leaver, boss],
	postings: [posting],
	applications: [applicant],
};

async function open(name, params, options) {
	const client = await stationClient({ role: "manager", records, ...options });
	await renderScreen(name, { client, params });
	return { client, queued: () => client.store.getState().outbox.map(({ request }) => request) };
}

async function press(name, role = "button") {
	fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
	await settle();
}

async function type(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await settle();
}

test("lists current employees, and finds others by filter and search", async () => {
	await open("HR");
	expect(await screen.findByText("Driver A")).toBeTruthy();
	expect(screen.queryByText("Driver B")).toBeNull();
	await type("Search employees", "t1");
	expect(screen.queryByText("Owner C")).toBeNull();
	await type("Search employees", "");
	await press(/Terminated/, "radio");
	expect(screen.getByText("Driver B")).toBeTruthy();
});

test("adds an employee with no network, after checking the form inline", async () => {
	const { queued } = await open("HR");
	await press("Add employee");
	await press("Save employee");
	expect(screen.getByText("Enter a name")).toBeTruthy();
	await type("Full name", "Driver E");
	await type("Transporter id", "t1");
	await press("Save employee");
	expect(screen.getByText("Driver A already has that transporter id.")).toBeTruthy();
	await type("Transporter id", "t5");
	await press("Save employee");
	expect(await screen.findByText("Driver E")).toBeTruthy();
	expect(queued()).toMatchObject([{ path: "/employees", body: { transporterId: "T5" } }]);
});

test("queues only the fields that changed, and never a role", async () => {
	const { queued } = await open("EmployeeForm", { id: driver.id });
	await type("Phone", "202-555-0101");
	await press("Dispatcher", "radio");
	await press("Save employee");
	expect(screen.getByText(/Changing a role needs a connection/)).toBeTruthy();
	expect(queued()).toEqual([]);
	await press("Driver", "radio");
	await press("Save employee");
	expect(queued().map(({ body }) => body)).toEqual([{ phone: "202-555-0101" }]);
});

test("queues a status so that it cannot rehire someone who is terminated meanwhile", async () => {
	const { queued } = await open("EmployeeForm", { id: driver.id });
	await press(/On leave/, "radio");
	await press("Save employee");
	expect(queued().map(({ body }) => body)).toEqual([{ status: "onLeave", keepTerminated: true }]);
});

test("does not offer a manager the terminating of an owner", async () => {
	await open("Employee", { id: boss.id });
	expect(await screen.findByText("Owner C")).toBeTruthy();
	expect(screen.queryByRole("button", { name: "Terminate" })).toBeNull();
});

test("says that rehiring needs a connection", async () => {
	const { queued } = await open("Employee", { id: leaver.id });
	await press("Rehire");
	const question = within(await screen.findByLabelText("Rehire Driver B?"));
	fireEvent.press(question.getByRole("button", { name: "Rehire" }));
	expect(await screen.findByText(/needs a connection/)).toBeTruthy();
	expect(queued()).toEqual([]);
});

test("closes a posting", async () => {
	const { queued } = await open("HR", { tab: "postings" });
	await press(/^Delivery driver/);
	await press(/^Open/, "switch");
	await press("Save posting");
	expect(await screen.findByText("Closed")).toBeTruthy();
	expect(queued()).toMatchObject([{ path: `/postings/${posting.id}`, body: { open: false } }]);
});

test("hires an applicant, and starts their employee record from the application", async () => {
	const { queued } = await open("HR", { tab: "applications" });
	await press(/Applicant D/);
	await press("Hired", "radio");
	await press("Save applicant");
	expect(queued().map(({ body }) => body)).toEqual([{ stage: "hired" }]);
	await press("Add as employee");
	expect(await screen.findByDisplayValue("d@example.com")).toBeTruthy();
});
