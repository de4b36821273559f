import Papa from "papaparse";

// The library's own pattern misses a formula in a cell of several lines.
const READS_AS_FORMULA = /^[=+\-@\t\r]/;
// Without the mark, Excel reads UTF-8 as the machine's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

export const CSV_TYPE = "text/csv";

// `rows` is a list of lists. Text that a spreadsheet would run as a formula stays text.
export const toCsv = (headings, rows) =>
	BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], { escapeFormulae: READS_AS_FORMULA });
