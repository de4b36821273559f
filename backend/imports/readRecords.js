import { readTable } from "./readTable.js";

// The file's table, with the rows that fail the importer's schema moved to `rejected`.
export async function readRecords({ layout, schema }, file) {
	const table = await readTable(file, layout);
	const records = [];
	for (const record of table.records) {
		const { data, error } = schema.safeParse(record.values);
		if (data) records.push({ ...record, values: data });
		else {
			const [{ path, message }] = error.issues;
			const reason = `${table.titles[path[0]] ?? path[0]}: ${message}.`;
			table.rejected.push({ line: record.line, reason });
		}
	}
	return { ...table, records };
}
