// Reads an xlsx cell by cell. The ready-made readers pad each row out to the furthest cell, which
// lets a tiny file fill the memory, and drop the format that makes 0.999 mean 99.9%.
import { posix } from "node:path";
import { Parser } from "saxen";
import { Refusal, wrongKindOfFile } from "../utils/errors.js";
import { dateOfSerial } from "./dateCells.js";
import { MOST_COLUMNS, tooManyColumns } from "./limits.js";
import { unpack } from "./unpack.js";

const WANTED_PARTS = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;
const BUILT_IN_FORMATS = { 9: "%", 10: "%", 14: "d", 15: "d", 16: "d", 17: "d", 22: "d" };
const DEEPEST_NESTING = 100;
const DAYS_FROM_1900_TO_1904 = 1462;

const unreadable = () =>
	wrongKindOfFile("This is not an xlsx workbook, or it is damaged. Save it as xlsx or CSV.");

const withoutPrefix = (name) => name.slice(name.indexOf(":") + 1);

const unescapeCell = (text) =>
	text.replace(/_x([\da-f]{4})_/gi, (_all, hex) => String.fromCharCode(parseInt(hex, 16)));

// Calls open(name, attributes, parent, decode), text(value, name, parent) and close(name), which
// gives true to stop.
function walk(xml, { open, text, close }) {
	if (xml === undefined) return;
	const parser = new Parser();
	const path = [];
	parser.on("openTag", (name, attributes, decode) => {
		if (path.push(withoutPrefix(name)) > DEEPEST_NESTING) throw unreadable();
		open?.(path.at(-1), attributes, path.at(-2), decode);
	});
	parser.on("text", (value, decode) => text?.(decode(value), path.at(-1), path.at(-2)));
	parser.on("cdata", (value) => text?.(value, path.at(-1), path.at(-2)));
	parser.on("closeTag", () => {
		const name = path.pop();
		if (close?.(name)) parser.stop();
	});
	parser.on("error", () => {
		throw unreadable();
	});
	parser.parse(xml);
}

// rPh holds a pronunciation guide, which is no part of the text.
const isCellText = (name, parent) => name === "t" && parent !== "rPh";

function readStrings(xml) {
	const strings = [];
	let string = "";
	walk(xml, {
		text(value, name, parent) {
			if (isCellText(name, parent)) string += value;
		},
		close(name) {
			if (name !== "si") return;
			strings.push(unescapeCell(string).trim());
			string = "";
		},
	});
	return strings;
}

// For each cell style: "%" for a percentage, "d" for a date, or nothing.
function readFormats(xml) {
	const byId = new Map(Object.entries(BUILT_IN_FORMATS));
	const formats = [];
	walk(xml, {
		open(name, attributes, parent, decode) {
			if (parent === "cellXfs") formats.push(byId.get(attributes().numFmtId));
			if (parent !== "numFmts") return;
			const { numFmtId, formatCode = "" } = attributes();
			const code = decode(formatCode.slice(0, 255)).replace(/"[^"]*"|\[[^\]]*\]|\\./g, "");
			byId.set(numFmtId, code.includes("%") ? "%" : /[dy]/i.test(code) ? "d" : undefined);
		},
	});
	return formats;
}

function readWorkbook(parts) {
	const paths = new Map();
	walk(parts.get("xl/_rels/workbook.xml.rels"), {
		open(name, attributes) {
			const { Id, Target } = attributes();
			if (name === "Relationship") paths.set(Id, posix.resolve("/xl", Target).slice(1));
		},
	});
	const sheets = new Map();
	let dayShift = 0;
	walk(parts.get("xl/workbook.xml"), {
		open(name, attributes, _parent, decode) {
			const { date1904, name: title, state = "visible", ...others } = attributes();
			if (["1", "true"].includes(date1904)) dayShift = DAYS_FROM_1900_TO_1904;
			if (name !== "sheet" || state !== "visible") return;
			const [, id] = Object.entries(others).find(([key]) => key.endsWith(":id"));
			if (parts.has(paths.get(id))) sheets.set(paths.get(id), decode(title));
		},
	});
	return {
		sheets,
		dayShift,
		strings: readStrings(parts.get("xl/sharedStrings.xml")),
		formats: readFormats(parts.get("xl/styles.xml")),
	};
}

function valueOf({ t: type = "n", s: style = 0 }, content, { strings, formats, dayShift }) {
	if (content === "") return "";
	if (type === "s") return strings[content] ?? "";
	if (type === "b") return content === "1" ? "TRUE" : "FALSE";
	if (type !== "n") return unescapeCell(content).trim();
	if (formats[style] === "d") return dateOfSerial(Number(content) + dayShift) ?? content;
	// A spreadsheet shows 15 digits; those beyond are binary noise.
	const shown = (number) => Number(number.toPrecision(15));
	return formats[style] === "%" ? `${shown(content * 100)}%` : shown(Number(content));
}

const columnOf = (address) =>
	[...address.match(/^[A-Z]{0,4}/)[0]].reduce(
		(sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
		0,
	);

function readRows(xml, workbook, most, keep) {
	const rows = [];
	let row = { line: 0 };
	let column, cell, content;
	walk(xml, {
		open(name, attributes) {
			if (name === "row") {
				row = { line: Number(attributes().r) || row.line + 1, cells: [] };
				column = 0;
			} else if (name === "c") {
				cell = attributes();
				column = columnOf(cell.r ?? "") || column + 1;
				content = "";
			}
		},
		text(value, name, parent) {
			if (name === "v" || isCellText(name, parent)) content += value;
		},
		close(name) {
			const value = name === "c" ? valueOf(cell, content, workbook) : "";
			if (value !== "") {
				if (column > MOST_COLUMNS) throw tooManyColumns(row.line);
				row.cells[column - 1] = value;
			}
			if (name === "row" && row.cells.length > 0) rows.push(keep(row));
			return rows.length >= most;
		},
	});
	return rows;
}

// A workbook can be damaged in more ways than are worth naming one by one.
function orUnreadable(read) {
	try {
		return read();
	} catch (error) {
		throw error instanceof Refusal ? error : unreadable();
	}
}

export const workbookSheets = (bytes) =>
	orUnreadable(() => {
		const parts = unpack(bytes, (path) => WANTED_PARTS.test(path));
		const workbook = readWorkbook(parts);
		if (workbook.sheets.size === 0) throw unreadable();
		return [...workbook.sheets].map(([path, name]) => ({
			name,
			readRows: (most, keep) => orUnreadable(() => readRows(parts.get(path), workbook, most, keep)),
		}));
	});
