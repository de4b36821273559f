// More records than this under one key are never told apart by it, so no more are looked at.
const MOST_ALIKE = 50;

// Finds records by the keys that each of `keys` makes of them, as an import changes them.
export function openDirectory(records, keys) {
	const shelves = new Map();
	function labelOf(by, record) {
		const key = keys[by](record);
		return key && `${by}:${key}`;
	}
	const labelsOf = (record) => Object.keys(keys).flatMap((by) => labelOf(by, record) || []);

	function remember(record, before) {
		for (const label of before ? labelsOf(before) : []) shelves.get(label).delete(before.id);
		for (const label of labelsOf(record)) {
			if (!shelves.has(label)) shelves.set(label, new Map());
			shelves.get(label).set(record.id, record);
		}
	}

	function sharing(by, values) {
		const found = [];
		for (const record of shelves.get(labelOf(by, values))?.values() ?? []) {
			if (found.push(record) === MOST_ALIKE) break;
		}
		return found;
	}

	// False only when both have this key and it differs.
	function agree(by, one, other) {
		const [first, second] = [keys[by](one), keys[by](other)];
		return !first || !second || first === second;
	}

	for (const record of records) remember(record);
	return { remember, sharing, agree };
}
