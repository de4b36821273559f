import { randomUUID } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openDeviceSettings, pickPhotos } from "../../services/device/photoPicker.js";
import { photoShelf } from "../../services/device/photoShelf";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import { stationClient } from "../../testing/stationClient.js";

jest.mock("../../services/device/photoPicker.js", () => ({
	pickPhotos: jest.fn(),
	openDeviceSettings: jest.fn(),
}));
jest.mock("../../services/device/photoShelf", () => ({
	photoShelf: { uri: async (id) => `file:///${id}.jpg`, discard: jest.fn(async () => {}) },
}));

const van = { id: randomUUID(), name: "V1", plate: "P-1", vin: "", type: "", status: "active" };
const [night, day] = ["Nia Night", "Dev Day"].map((fullName) => ({ id: randomUUID(), fullName }));
const holding = ({ id }, heldFrom, heldUntil) => ({
	id: randomUUID(),
	vehicleId: van.id,
	employeeId: id,
	heldFrom,
	heldUntil,
});
const dent = {
	id: randomUUID(),
	vehicleId: van.id,
	employeeId: null,
	occurredAt: "2027-01-10T15:00:00.000Z",
	type: "damage",
	severity: "low",
	status: "open",
	description: "Old dent",
	damageAreas: ["rear"],
	photoUrls: [`/media/${randomUUID()}`, `/media/${randomUUID()}`],
};

// 01:15 on the 14th in New York, with no network. The night shift runs 18:00 to 02:00.
async function open(name, params) {
	const client = await stationClient({
		role: "dispatcher",
		now: "2027-01-14T06:15:00Z",
		records: {
			vehicles: [van],
			employees: [night, day],
			incidents: [dent],
			vanHoldings: [
				holding(night, "2027-01-13T23:00:00.000Z", "2027-01-14T07:00:00.000Z"),
				holding(day, "2027-01-14T15:00:00.000Z", "2027-01-15T01:00:00.000Z"),
			],
		},
	});
	const view = await renderScreen(name, { client, params });
	return { ...view, outbox: () => client.store.getState().outbox };
}

async function press(name, role = "button") {
	fireEvent.press(await screen.findByRole(role, { name }));
	await settle();
}

test("the form suggests last night's driver, shows old damage, and saves once", async () => {
	const { outbox } = await open("IncidentForm", { vehicleId: van.id });
	expect(await screen.findByRole("radio", { name: /Nia Night/ })).toBeChecked();
	expect(screen.queryByText("Dev Day")).toBeNull();
	expect(screen.getByText(/Old dent/)).toBeOnTheScreen();

	await press("High", "radio");
	await press("Front", "checkbox");
	fireEvent.changeText(screen.getByLabelText("What happened"), "Hit a post");
	pickPhotos.mockResolvedValueOnce({ photos: [{ id: "shelved" }] });
	await press("Take photo");
	const save = screen.getByRole("button", { name: "Save incident" });
	fireEvent.press(save);
	fireEvent.press(save);
	await settle();
	await settle();
	await screen.findByText("Timeline");

	const [create, ...rest] = outbox();
	expect(create.request.body).toMatchObject({ employeeId: night.id, damageAreas: ["front"] });
	expect(rest).toMatchObject([
		{ after: create.id, upload: { photoId: "shelved" } },
		{ request: { body: { status: "grounded", keepOutOfService: true } } },
	]);
	expect(photoShelf.discard).not.toHaveBeenCalled();
});

test("a denied camera is explained, with a way to settings", async () => {
	await open("IncidentForm");
	pickPhotos.mockResolvedValueOnce({ photos: [], denied: true });
	await press("Take photo");
	expect(screen.getByText("The camera is turned off for this app")).toBeOnTheScreen();
	await press("Open settings");
	expect(openDeviceSettings).toHaveBeenCalled();
});

test("an abandoned form leaves no photo on the device", async () => {
	const { unmount } = await open("IncidentForm");
	pickPhotos.mockResolvedValueOnce({ photos: [{ id: "abandoned" }] });
	await press("Choose photos");
	unmount();
	expect(photoShelf.discard).toHaveBeenCalledWith("abandoned");
});

test("a form starts from a chat photo, and from no address but our own", async () => {
	const { navigation } = await open("IncidentForm", { photoUrl: dent.photoUrls[0] });
	expect(await screen.findByRole("button", { name: "Open photo 1" })).toBeOnTheScreen();
	await act(async () => navigation.goBack());
	await act(async () => navigation.navigate("IncidentForm", { photoUrl: ".example.com/a.jpg" }));
	expect(await screen.findByText("Photos · 0 of 6")).toBeOnTheScreen();
});

test("Fleet leads to a van's incident, whose photos page by swipe and zoom by pinch", async () => {
	await open("Fleet");
	await press(/1 open incident/);
	expect(await screen.findByText("Nia Night")).toBeOnTheScreen();
	await press(/Damage on V1/);
	await press("Open photo 1");

	const stage = screen.getByTestId("zoomStage");
	const fingersAt = (xs) => ({
		nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 0 })) },
	});
	function drag(from, to) {
		fireEvent(stage, "responderGrant", fingersAt(from));
		fireEvent(stage, "responderMove", fingersAt(to));
		fireEvent(stage, "responderRelease");
	}
	drag([300], [100]);
	expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Zoom out" })).toBeDisabled();
	drag([150, 250], [100, 300]);
	expect(screen.getByRole("button", { name: "Zoom out" })).toBeEnabled();
	drag([300], [100]);
	expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
});

test("an incident closes with no network, and leaves the open list at once", async () => {
	const { navigation, outbox } = await open("Incidents");
	await press(/Damage on V1/);
	await press("Close incident");
	await press("No repair needed", "radio");
	await press("Save and close");
	expect(outbox()[0].request.body).toEqual({ status: "closed", outcome: "noRepair" });
	await act(async () => navigation.goBack());
	expect(await screen.findByText("No open incidents")).toBeOnTheScreen();
});
