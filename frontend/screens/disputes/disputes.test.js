import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import {
	disputeOn,
	driverNamed,
	NOW,
	queuedBodies,
	scorecardOf,
} from "../../testing/scoreRecords.js";
import { stationClient } from "../../testing/stationClient.js";

const NEXT_DAY = "2027-01-15T05:00:30.000Z";
const ana = driverNamed("Ana Lopez");
const scorecard = scorecardOf(ana.id, 75);
const dispute = disputeOn(scorecard);

const managerAt = (now, disputes = []) =>
	stationClient({ now, records: { employees: [ana], scorecards: [scorecard], disputes } });

async function press(name, role = "button") {
	fireEvent.press(await screen.findByRole(role, { name }));
	await settle();
}

it("expires an open dispute by the station's date, with no word from the server", async () => {
	const submitted = disputeOn(scorecard, { status: "submitted", metric: "dcrDefects" });
	await renderScreen("Disputes", { client: await managerAt(NEXT_DAY, [dispute, submitted]) });
	await press(/Expired/, "radio");
	expect(screen.getByText(/Seatbelt rate/)).toBeTruthy();
	expect(screen.queryByText(/DCR defects/)).toBeNull();
});

it("opens a dispute from a scorecard offline, once the form is complete", async () => {
	const client = await managerAt(NOW);
	await renderScreen("Scorecard", { client, params: { id: scorecard.id } });
	await press("Dispute");
	await press("Open dispute");
	expect(screen.getByText("Choose a metric")).toBeTruthy();
	expect(screen.getByText("Say why the figure is wrong")).toBeTruthy();

	await press("Metric: Choose");
	fireEvent.press(screen.getByText("Safety events"));
	fireEvent.changeText(screen.getByLabelText("Reason"), "Another driver had the van");
	await press("Open dispute");
	expect(await screen.findByText("1 day left")).toBeTruthy();
	await press("Submitted", "radio");
	expect(queuedBodies(client)).toMatchObject([
		{ scorecardId: scorecard.id, metric: "safetyEvents", reason: "Another driver had the van" },
		{ status: "submitted" },
	]);
});

it("offers no Dispute action after the deadline", async () => {
	await renderScreen("Scorecard", {
		client: await managerAt(NEXT_DAY),
		params: { id: scorecard.id },
	});
	expect(await screen.findByRole("button", { name: "Dispute" })).toBeDisabled();
	expect(screen.getByText("The time to dispute ended on 15 Jan 2027")).toBeTruthy();
});
