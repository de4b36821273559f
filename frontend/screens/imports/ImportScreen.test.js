import { fireEvent, screen } from "@testing-library/react-native";
import { RequestError } from "../../services/http.js";
import { renderScreen, settle } from "../../testing/renderScreen.js";
import { stationClient } from "../../testing/stationClient.js";

jest.mock("expo-document-picker", () => ({
	getDocumentAsync: async () => ({ assets: [{ name: "week.csv", uri: "file:///week.csv" }] }),
}));

const report = (lists) => ({
	added: [],
	updated: [],
	unchanged: [],
	skipped: [],
	rejected: [],
	warnings: [],
	columns: { fullName: "Name" },
	...lists,
});

async function press(name) {
	fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
	await settle();
}

const fieldsOf = ({ body }) =>
	Object.fromEntries([...body.entries()].filter(([field]) => field !== "file"));

async function chooseFile(kind, answer) {
	const client = await stationClient({ answer, now: "2027-01-14T23:00:00Z" });
	await renderScreen("Import", { client, params: { kind } });
	await press("Choose a file");
	return () => client.requests.filter(({ path }) => path === `/${kind}/import`).map(fieldsOf);
}

test("previews each line, and saves only when asked", async () => {
	const sent = await chooseFile("employees", () =>
		report({
			added: [{ line: 2, name: "Driver A" }],
			updated: [{ line: 3, name: "Driver B", changes: [{ field: "phone", from: "", to: "555" }] }],
			rejected: [{ line: 4, reason: "The name is blank." }],
			warnings: [{ line: 2, reason: "Added beside someone of the same name." }],
		}),
	);
	for (const text of ["Phone: blank → 555", "The name is blank.", /same name/]) {
		expect(await screen.findByText(text)).toBeTruthy();
	}
	expect(sent()).toEqual([{ dryRun: "true" }]);
	await press("Import 2 people");
	expect(await screen.findByText("Imported 2 people")).toBeTruthy();
	expect(sent()).toEqual([{ dryRun: "true" }, {}]);
});

test("asks which week is meant, and again before overwriting it", async () => {
	const weeks = ["2027-01-03"];
	const sent = await chooseFile("scorecards", (request) => {
		if (!fieldsOf(request).weekStart) {
			throw new RequestError({
				status: 400,
				code: "ambiguousWeek",
				choices: [...weeks, "2026-12-27"],
			});
		}
		return report({ weeks, existingWeeks: weeks, added: [{ line: 2, name: "Driver A" }] });
	});
	await press("Week of Sun 3 Jan 2027");
	await press("Import 1 scorecard");
	await press("Cancel");
	expect(sent()).toHaveLength(2);
	await press("Import 1 scorecard");
	await press("Overwrite");
	expect(sent()[2]).toEqual({ overwrite: "true", weekStart: "2027-01-03" });
});

test("says that it needs a connection, and tries the same file again", async () => {
	const sent = await chooseFile("vehicles");
	expect(await screen.findByText(/Importing needs a connection/)).toBeTruthy();
	await press("Try again");
	expect(sent()).toHaveLength(2);
});

test("has nothing to import from a file that changes nothing", async () => {
	await chooseFile("vehicles", () => report({ unchanged: [{ line: 2, name: "V1" }] }));
	expect(await screen.findByRole("button", { name: "Nothing to import" })).toBeDisabled();
});
