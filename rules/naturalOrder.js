import { remembered } from "./remembered.js";

// Sorts as plain text, in a database too, with V2 before V10.
export const naturalKey = remembered((name) =>
	name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, "0")),
);

export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

export const sortNaturally = (rows, nameOf) =>
	rows
		.map((row) => ({ row, key: naturalKey(nameOf(row)) }))
		.sort((a, b) => compareText(a.key, b.key) || compareText(a.row.id, b.row.id))
		.map(({ row }) => row);
