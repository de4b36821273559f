// One kind of record as screens see it: the mirror's rows with the outbox's effects laid over them.
// A row that a waiting write touches has `pending: true`; one kept on show after a refusal has
// `failed: ENTRY_ID`. A tap touches a few rows of thousands, so only `table()` copies them all.
const NO_ROWS = [];
const overlaidRows = new WeakMap();

function overlayRow(entry, effect, base) {
	const failed = entry.failure ? entry.id : undefined;
	const known = overlaidRows.get(effect);
	if (known && known.base === base && known.row.failed === failed) return known.row;
	const row = { ...effect.create, ...base, ...effect.set, id: effect.id, pending: !failed, failed };
	overlaidRows.set(effect, { base, row });
	return row;
}

function once(work) {
	let result;
	return () => (result ??= work());
}

// `listRows` is called only when a field is first asked for.
function groupsOf(listRows) {
	const byField = new Map();
	function group(field) {
		const groups = new Map();
		for (const row of listRows()) {
			if (!groups.has(row[field])) groups.set(row[field], []);
			groups.get(row[field]).push(row);
		}
		return groups;
	}
	return (field, value) => {
		if (!byField.has(field)) byField.set(field, group(field));
		return byField.get(field).get(value) ?? NO_ROWS;
	};
}

export function mirroredView(rows) {
	const records = once(() => Object.values(rows));
	return { find: (id) => rows[id], table: () => rows, records, where: groupsOf(records) };
}

export function overlaidView(mirrored, kind, entries) {
	// By id. A removed row is undefined.
	const touched = new Map();
	const find = (id) => (touched.has(id) ? touched.get(id) : mirrored.find(id));
	for (const entry of entries) {
		for (const effect of entry.effects.filter((each) => each.kind === kind)) {
			const base = find(effect.id);
			if (effect.remove) touched.set(effect.id, undefined);
			else if (effect.create || base) touched.set(effect.id, overlayRow(entry, effect, base));
		}
	}

	const table = once(() => {
		const rows = { ...mirrored.table() };
		for (const [id, row] of touched) {
			if (row) rows[id] = row;
			else delete rows[id];
		}
		return rows;
	});

	function where(field, value) {
		const fits = (row) => row !== undefined && row[field] === value;
		const stayed = mirrored.where(field, value).map(({ id }) => find(id));
		const joined = [...touched.values()].filter((row) => row && !fits(mirrored.find(row.id)));
		return [...stayed, ...joined].filter(fits);
	}

	return { find, table, records: once(() => Object.values(table())), where };
}
