import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { BadCell, code, count, figure, percentage, phone, tidy } from "./cells.js";
import { dateReader } from "./dateCells.js";
import { vinDoubt } from "./vin.js";
import { sundaysOf } from "./weeks.js";

function check(read, readings, refused) {
	const readCell = (cell) => read(tidy(cell), () => {});
	for (const [cell, value] of Object.entries(readings)) assert.equal(readCell(cell), value, cell);
	for (const cell of refused) assert.throws(() => readCell(cell), BadCell, cell);
}

describe("cells", () => {
	it("has no value in a blank or a placeholder", () => {
		for (const cell of ["", " ", "-", "—", "N/A", "Coming Soon"])
			assert.equal(tidy(cell), undefined);
		assert.equal(tidy("Nan"), "Nan");
	});

	it("reads counts with any thousands separator", () => {
		const spellings = [
			"1204",
			"1,204",
			"1.204",
			"1\u00a0204",
			"1204.0",
			"1,204.00",
			"1.204,0",
			"１２０４",
		];
		const readings = Object.fromEntries(spellings.map((cell) => [cell, 1204]));
		check(count, { ...readings, "1,000": 1000 }, ["12,5", "1,20,4", "2.000", "0x10", "about 3"]);
	});

	it("reads rates with a decimal comma or a percent sign", () => {
		const readings = { "95,5": 95.5, "99.9%": 99.9, "99,125 %": 99.125, "9.5E+01": 95 };
		check(percentage, readings, ["1,204", "NaN", "Infinity", "$95", "#DIV/0!"]);
	});

	it("warns of a rate that looks like a fraction", () => {
		const warned = ["0.99", "0.5%", "0", "99"].filter((cell) => {
			let warning;
			percentage(cell, (text) => (warning = text));
			return warning;
		});
		assert.deepEqual(warned, ["0.99"]);
	});

	it("refuses a free figure that is thousands or decimals alike", () => {
		check(figure, { "4,85": 4.85, 4.855: 4.855, "1,204.5": 1204.5 }, ["12,345"]);
	});

	it("keeps ids and phones as text, and refuses those that lost digits", () => {
		check(code, { "007": "007", '="007"': "007", "12E45": "12E45" }, ["1.23E+11"]);
		const readings = { "2.025550101E+09": "2025550101", "2,025,550,101": "2025550101" };
		check(phone, { ...readings, "202.555.0101": "202.555.0101" }, ["2.03E+09"]);
	});

	it("reads dates as people and spreadsheets write them", () => {
		const spellings = [
			...["2027-01-03", "2027/1/3", "20270103", "2027-01-03T00:00:00.000Z", "46390"],
			...["1/3/2027", "1/3/27", "1/3/2027 12:00 AM", "03.01.2027"],
			...["3 Jan 2027", "03-Jan-27", "Sunday, January 3, 2027"],
		];
		const readings = Object.fromEntries(spellings.map((cell) => [cell, "2027-01-03"]));
		check(dateReader([]), readings, ["2027-02-30", "13/13/2027", "2027-01-03T05:00:00Z", "38"]);
	});

	it("lets the column settle whether the day comes first", () => {
		check(dateReader(["25/12/2026"]), { "03/01/2027": "2027-01-03" }, []);
		check(dateReader(["25/12/2026", "12/25/2026"]), { "12/25/2026": "2026-12-25" }, ["3/1/2027"]);
	});

	it("knows where the two ways of numbering weeks differ", () => {
		assert.deepEqual(sundaysOf("2026", 38), ["2026-09-13"]);
		assert.deepEqual(sundaysOf("2026", 53), ["2026-12-27"]);
		assert.deepEqual(sundaysOf("2027", 1), ["2027-01-03", "2026-12-27"]);
		assert.deepEqual([sundaysOf("2026", 0), sundaysOf("2026", 54)], [[], []]);
	});

	it("checks a VIN's ninth character", () => {
		assert.equal(vinDoubt("1M8GDM9AXKP042788"), null);
		assert.match(vinDoubt("1M8GDM9A1KP042788"), /check digit/);
		assert.match(vinDoubt("1M8GDM9AX"), /17/);
	});
});
