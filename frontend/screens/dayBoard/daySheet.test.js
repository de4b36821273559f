import { daySheetCsv, daySheetPage } from "./daySheet.js";
import { eveningClient, TOMORROW } from "./testing/eveningRecords.js";
import { readBoard } from "./useBoard.js";

let board;
beforeAll(async () => {
	const client = await eveningClient({
		crew: {
			"Zoë <b>": { status: "declined", reason: "Flu" },
			"=Ana": { status: "confirmed", van: "V1" },
			"Lee, Ben": {},
		},
		vans: { V1: "active", V2: "active" },
	});
	board = readBoard(client, TOMORROW);
	await client.stop();
});

test("the CSV lists driver, shift, answer, van and plate by name, with formulas as text", () => {
	expect(daySheetCsv(board).split("\r\n")).toEqual([
		"\uFEFFDriver,Shift,Answer,Van,Plate",
		`"'=Ana",Standard 10:00–20:00,Confirmed,V1,P-V1`,
		`"Lee, Ben",Standard 10:00–20:00,Waiting,,`,
		"Zoë <b>,Standard 10:00–20:00,Declined,,",
	]);
});

test("the page keeps names as text and leaves out why someone declined", () => {
	const page = daySheetPage(board, "A & B");
	expect(page).toContain("Day sheet: Wednesday 3 March 2027");
	expect(page).toContain("3 scheduled · 1 confirmed · 1 waiting · 1 declined · 1 without a van");
	expect(page).toContain("A &amp; B");
	expect(page).toContain("<td>Zoë &lt;b&gt;</td>");
	expect(page).not.toContain("Flu");
});
