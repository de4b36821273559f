// What screens see: the mirror with the outbox's effects laid over it. A row that a waiting write
// touches has `pending: true`; one kept on show after a refusal has `failed: ENTRY_ID`.
import { dateIn } from "../../rules/dates.js";

const overlaidTables = new WeakMap();
const overlaidRows = new WeakMap();
const rowLists = new WeakMap();

function overlayRow(entry, effect, base) {
	const failed = entry.failure ? entry.id : undefined;
	const known = overlaidRows.get(effect);
	if (known && known.base === base && known.row.failed === failed) return known.row;
	const row = { ...effect.create, ...base, ...effect.set, id: effect.id, pending: !failed, failed };
	overlaidRows.set(effect, { base, row });
	return row;
}

function overlay(rows, kind, entries) {
	const table = { ...rows };
	for (const entry of entries) {
		for (const effect of entry.effects.filter((each) => each.kind === kind)) {
			if (effect.remove) delete table[effect.id];
			else if (effect.create || table[effect.id]) {
				table[effect.id] = overlayRow(entry, effect, table[effect.id]);
			}
		}
	}
	return table;
}

const touches = (entry, kind) =>
	(!entry.failure || entry.showWhenFailed) && entry.effects.some((effect) => effect.kind === kind);

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

export const selectMirrored = (state, kind) => state.mirror[kind].table;

export function selectTable(state, kind) {
	const { rows } = selectMirrored(state, kind);
	const known = overlaidTables.get(rows);
	if (known?.outbox === state.outbox) return known.table;
	const entries = state.outbox.filter((entry) => touches(entry, kind));
	let table = rows;
	if (known && sameItems(known.entries, entries)) table = known.table;
	else if (entries.length > 0) table = overlay(rows, kind, entries);
	overlaidTables.set(rows, { outbox: state.outbox, entries, table });
	return table;
}

export function selectRecords(state, kind) {
	const table = selectTable(state, kind);
	if (!rowLists.has(table)) rowLists.set(table, Object.values(table));
	return rowLists.get(table);
}

export const selectOrganisation = (state) => selectRecords(state, "organisations")[0] ?? null;

let lastToday = {};

export function selectToday(state) {
	const zone = selectOrganisation(state)?.timeZone ?? "UTC";
	const { minute } = state.clock;
	if (lastToday.zone !== zone || lastToday.minute !== minute) {
		lastToday = { zone, minute, date: dateIn(zone, minute) };
	}
	return lastToday.date;
}

export const selectEpoch = (state) => selectMirrored(state, "organisations").epoch;

export function selectConnection(state) {
	const { snapshots: _snapshots, error, ...connection } = state.connection;
	const loaded = selectEpoch(state) !== null;
	const refused = state.outbox.filter(({ failure }) => failure).length;
	return {
		...connection,
		loaded,
		// With a cache to show, having no network is a state rather than an error.
		error: error && (error.status > 0 || !loaded) ? error.message : null,
		waiting: state.outbox.length - refused,
		refused,
		unsaved: state.outbox.filter(({ unsaved }) => unsaved).length,
	};
}
