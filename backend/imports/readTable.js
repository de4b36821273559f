// The one table reader. A layout says what to look for:
//   columns   by field: { titles, read | readerFor }. `titles` are keys (cells.js), the best first;
//             `readerFor(cells)` makes the reader from the whole column
//   needs     groups of fields; the file must have a column from each group
//   foreign   titles that show that the file is of another kind
import { wrongKindOfFile } from "../utils/errors.js";
import { BadCell, keyOf, tidy } from "./cells.js";
import { badFile, HEAD_BYTES, LONGEST_CELL, MOST_ROWS, MOST_TITLE_ROWS } from "./limits.js";
import { textSheets } from "./textSheets.js";
import { workbookSheets } from "./workbookSheets.js";

// Old or password-protected Excel files, PDF, PNG, JPEG, GIF and gzip.
const NOT_TABLES = /^(d0cf11e0|25504446|89504e47|ffd8ff|47494638|1f8b)/;
const TOTALS = /^(grand|sub)?(totals?|averages?|sum)$/;

const isWorkbook = (bytes) => bytes.toString("hex", 0, 4) === "504b0304";

// A sheet is { name?, readRows(most, keep) }, which gives keep({ line, cells, width?, badQuotes? })
// of each row that has anything in it.
function sheetsOf(bytes) {
	if (bytes.length === 0) throw badFile("The file is empty.");
	if (NOT_TABLES.test(bytes.toString("hex", 0, 4))) {
		throw wrongKindOfFile("This is not a CSV or xlsx file. Save it as one, without a password.");
	}
	return isWorkbook(bytes) ? workbookSheets(bytes) : textSheets(bytes);
}

// "Phone (mobile)" is the phone column.
const titleKey = (cell = "") =>
	keyOf(
		String(cell)
			.slice(0, 100)
			.replace(/\(.*\)/, ""),
	);

function asHeader(row, { columns }) {
	const keys = Array.from(row.cells, titleKey);
	const found = Object.entries(columns).flatMap(([field, column]) => {
		const index = keys.indexOf(column.titles.find((title) => keys.includes(title)));
		return index < 0 ? [] : [{ ...column, field, index, title: String(row.cells[index]).trim() }];
	});
	return { ...row, keys, found };
}

const fullest = (headers) =>
	headers.reduce((best, header) => (header.found.length > best.found.length ? header : best));

const lacking = ({ found }, { needs }) =>
	needs.filter((group) => !found.some(({ field }) => group.includes(field)));

function requireColumns(header, layout) {
	const missing = lacking(header, layout).map((group) => group[0]);
	if (missing.length > 0) {
		const where =
			header.found.length > 0 ? `among the column names on line ${header.line}` : "in it";
		throw badFile(
			`The file has no ${missing.join(" or ")} column ${where}. Add one and try again.`,
		);
	}
	const foreign = header.keys.findIndex((key) => layout.foreign?.includes(key));
	if (foreign >= 0) {
		const title = header.cells[foreign];
		throw badFile(`The file has a "${title}" column, so it is not a list of ${layout.many}.`);
	}
	const twice = header.found.find(({ index, title }) =>
		header.cells.some((cell, other) => other !== index && String(cell).trim() === title),
	);
	if (twice) throw badFile(`Line ${header.line} has two "${twice.title}" columns. Remove one.`);
}

function findHeader(sheets, layout, warnings) {
	const headers = sheets.flatMap((sheet) => {
		const rows = sheet.readRows(MOST_TITLE_ROWS + 1, (row) => ({
			...asHeader(row, layout),
			sheet,
		}));
		return rows.length > 0 ? fullest(rows) : [];
	});
	if (headers.length === 0) throw badFile("The file is empty.");
	const usable = headers.filter((header) => lacking(header, layout).length === 0);
	const header = fullest(usable.length > 0 ? usable : headers);
	requireColumns(header, layout);
	if (usable.length > 1 && header.sheet.name) {
		const reason = `Only the sheet "${header.sheet.name}" is read. Import other sheets as files of their own.`;
		warnings.push({ line: header.line, reason });
	}
	return header;
}

// Refuses a text file by its head alone, since decoding megabytes of anything takes seconds.
export async function requireHeader(bytes, layout) {
	if (!isWorkbook(bytes)) findHeader(await sheetsOf(bytes.subarray(0, HEAD_BYTES)), layout, []);
}

// A line of dashes or the like, drawn for the eye.
const isRule = ({ cells }) =>
	cells.every((cell) => cell.length < 200 && /^[\s\-=_`*]*$/.test(cell));

function whySkipped({ cells }, header) {
	const first = cells.find((cell) => typeof cell === "number" || /\S/.test(cell));
	if (TOTALS.test(titleKey(first))) return "A totals row.";
	const isHeader = header.found.every(({ index }) => titleKey(cells[index]) === header.keys[index]);
	return isHeader ? "The column names again." : null;
}

// Only the cells that will be read are kept, in the order of the header's finds, since a file may
// have millions of others.
const essenceOf = (row, header) => ({
	line: row.line,
	width: row.width,
	badQuotes: row.badQuotes,
	filledWidth: row.cells.length,
	isRule: isRule(row),
	skip: whySkipped(row, header),
	cells: header.found.map(({ index }) => row.cells[index]),
});

function rowsBelow(header) {
	const all = header.sheet.readRows(MOST_TITLE_ROWS + 1 + MOST_ROWS + 1, (row) =>
		essenceOf(row, header),
	);
	const broken = all.find((row) => row.badQuotes);
	if (broken) {
		throw badFile(`Line ${broken.line} has a stray quotation mark, so its end cannot be found.`);
	}
	const below = all.filter(({ line }) => line > header.line);
	const rows = below.filter((row) => !row.isRule);
	if (rows.length === 0) throw badFile("The file has column names but no rows below them.");
	if (below.length > MOST_ROWS) {
		throw badFile(`The file is over the limit of ${MOST_ROWS.toLocaleString("en-US")} rows.`);
	}
	return rows;
}

// Gives { values, cautions, fault? }. A blank cell gives no value at all.
function readCells({ cells }, columns) {
	const values = {};
	const cautions = [];
	for (const [at, { field, title, read }] of columns.entries()) {
		const raw = cells[at];
		const about = (text) => `${title} "${String(raw).slice(0, 40).trim()}" ${text}.`;
		try {
			if (raw?.length > LONGEST_CELL) throw new BadCell(`is over ${LONGEST_CELL} characters long`);
			const cell = tidy(raw);
			if (cell !== undefined) values[field] = read(cell, (text) => cautions.push(about(text)));
		} catch (error) {
			if (!(error instanceof BadCell)) throw error;
			return { values, cautions, fault: about(error.message) };
		}
	}
	return { values, cautions };
}

// Gives { titles, records: [{ line, values, cautions }], skipped, rejected, warnings }, where
// `titles` has the file's own name for each field, or refuses the file.
export async function readTable(bytes, layout) {
	const table = { records: [], skipped: [], rejected: [], warnings: [] };
	const header = findHeader(await sheetsOf(bytes), layout, table.warnings);
	const rows = rowsBelow(header);
	const columns = header.found.map(({ readerFor, ...column }, at) => ({
		read: readerFor?.(rows.map(({ cells }) => cells[at])),
		...column,
	}));
	// Some programs end every row with a separator. On one row alone, it marks a split value.
	const widest = rows.every(({ width }) => width > header.width) ? header.width + 1 : header.width;

	for (const row of rows) {
		const { line, width, filledWidth, skip } = row;
		const sizes = `The row has ${width} cells for ${header.width} columns.`;
		if (skip) table.skipped.push({ line, reason: skip });
		else if (width > widest || filledWidth > header.width) {
			const reason = `${sizes} Put quotes around a value with a separator in it, such as "1,204".`;
			table.rejected.push({ line, reason });
		} else {
			const { fault, values, cautions } = readCells(row, columns);
			if (width < header.cells.length) cautions.push(`${sizes} The last are taken as blank.`);
			if (fault) table.rejected.push({ line, reason: fault });
			else table.records.push({ line, values, cautions });
		}
	}
	return {
		...table,
		titles: Object.fromEntries(columns.map(({ field, title }) => [field, title])),
	};
}
