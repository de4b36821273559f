import Papa from "papaparse";
import { toCsv } from "./csv.js";

const cellsOf = (rows) => Papa.parse(toCsv(["A", "B"], rows), { delimiter: "," }).data.slice(1);

test.each(["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", "=1+1\nmore"])("%j opens as text", (cell) => {
	expect(cellsOf([[cell, "x"]])).toEqual([[`'${cell}`, "x"]]);
});

test("commas, quotes, accents, numbers and blanks survive", () => {
	const rows = [
		['Núñez, "Ana"', -4],
		[null, "a=b"],
	];
	expect(cellsOf(rows)).toEqual([
		['Núñez, "Ana"', "-4"],
		["", "a=b"],
	]);
});

test("a file starts with the mark by which Excel knows UTF-8", () => {
	expect(toCsv(["A"], [])).toBe("\uFEFFA");
});
