// The device's copy of one kind of record. Per row the higher version wins, removals included.
// Each table carries its own owner, epoch and floor, so that it is whole when stored by itself.
import { frameArrived, olderRowsArrived, signedIn, signedOut, snapshotArrived } from "./actions.js";

export const emptyTable = (owner = null) => ({
	owner,
	epoch: null,
	floor: 0,
	date: null,
	reach: null,
	rows: {},
	removed: {},
});

const versionIn = (table, id) => table.rows[id]?.version ?? table.removed[id] ?? -1;

function merge(table, changed = [], removed = [], floor = -1) {
	const isNews = ({ id, version }) => version > floor && version > versionIn(table, id);
	const freshRows = changed.filter(isNews);
	const freshRemovals = removed.filter(isNews);
	if (freshRows.length + freshRemovals.length === 0) return table;

	const next = { ...table, rows: { ...table.rows } };
	for (const row of freshRows) next.rows[row.id] = row;
	if (freshRemovals.length > 0) next.removed = { ...table.removed };
	for (const { id, version } of freshRemovals) {
		delete next.rows[id];
		next.removed[id] = version;
	}
	return next;
}

const sameFields = (a, b) => Object.keys(b).every((key) => a[key] === b[key]);

function replace(table, kind, { epoch, version, date, reach, records }) {
	const old = table.epoch === epoch ? table : emptyTable(table.owner);
	const rows = {};
	for (const row of records[kind] ?? []) {
		// Reusing the old object spares its row a render.
		const known = old.rows[row.id];
		rows[row.id] = known && sameFields(known, row) ? known : row;
	}
	return merge(
		{ ...old, epoch, floor: version, date, reach: reach[kind] ?? null, rows, removed: {} },
		Object.values(old.rows),
		Object.entries(old.removed)
			.filter(([id]) => !old.rows[id])
			.map(([id, at]) => ({ id, version: at })),
		version,
	);
}

export const tableReducer =
	(kind) =>
	(table = emptyTable(), { type, payload }) => {
		switch (type) {
			case signedIn.type:
				return table.owner === payload.owner && table.date >= payload.oldestCache
					? table
					: emptyTable(payload.owner);
			case signedOut.type:
				return emptyTable();
			case snapshotArrived.type:
				return replace(table, kind, payload);
			case frameArrived.type:
				return payload.epoch === table.epoch
					? merge(table, payload.changed[kind], payload.removed[kind], table.floor)
					: table;
			case olderRowsArrived.type:
				return payload.kind === kind ? merge(table, payload.rows) : table;
			default:
				return table;
		}
	};
