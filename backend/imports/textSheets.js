import { text as collect } from "node:stream/consumers";
import Decoder from "autodetect-decoder-stream";
import Papa from "papaparse";
import { MOST_COLUMNS, tooManyColumns } from "./limits.js";

const SEPARATORS = [",", ";", "\t"];

const decode = (bytes) =>
	collect(
		new Decoder({
			defaultEncoding: "windows-1252",
			minConfidence: 0.5,
			consumeSize: bytes.length,
		}).end(bytes),
	);

// In `a, "b, c"` the parser would take the quotes for text, since a space comes first.
const closeUpQuotes = (text, separator) =>
	text.replace(new RegExp(`(^|${separator}) *((?:"[^"]*")+)`, "gm"), "$1$2");

function lineBreaksIn(text, from, to) {
	let count = 0;
	for (let at = from; at < to; at += 1) if (text[at] === "\n") count += 1;
	return count;
}

function readRows(original, separator, most, keep) {
	const text = closeUpQuotes(original, separator);
	const rows = [];
	let line = 1;
	let cursor = 0;
	Papa.parse(text, {
		delimiter: separator,
		newline: "\n",
		// The fast mode splits the whole text at once, however few rows are wanted.
		fastMode: false,
		step({ data: cells, errors, meta }, parser) {
			const last = cells.findLastIndex((cell) => /\S/.test(cell));
			if (last >= MOST_COLUMNS) throw tooManyColumns(line);
			if (last >= 0) {
				const width = cells.length;
				rows.push(
					keep({ line, cells: cells.slice(0, last + 1), width, badQuotes: errors.length > 0 }),
				);
			}
			line += lineBreaksIn(text, cursor, meta.cursor);
			cursor = meta.cursor;
			if (rows.length >= most) parser.abort();
		},
	});
	return rows;
}

// One reading for each separator. The column names decide between them, so a title cannot mislead.
export async function textSheets(bytes) {
	const text = (await decode(bytes)).replace(/\r\n?/g, "\n");
	return SEPARATORS.map((separator) => ({
		readRows: (most, keep) => readRows(text, separator, most, keep),
	}));
}
