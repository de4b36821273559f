// The rows that writes changed: for each, how it was at first and how it is now.
export class Changes {
	#byRow = new Map();

	constructor(version) {
		this.version = version;
	}

	record(kind, before, after) {
		this.add({ kind, id: (after ?? before).id, before, after, version: this.version });
	}

	add(change) {
		const key = change.kind + change.id;
		const earlier = this.#byRow.get(key);
		this.#byRow.set(key, earlier ? { ...change, before: earlier.before } : change);
	}

	all() {
		return [...this.#byRow.values()];
	}

	// Every version, old and new, of the changed rows of one kind.
	rowsOf(kind) {
		return this.all()
			.filter((change) => change.kind === kind)
			.flatMap(({ before, after }) => [before, after].filter(Boolean));
	}

	touch(...kinds) {
		return this.all().some(({ kind }) => kinds.includes(kind));
	}
}
