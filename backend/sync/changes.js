// The rows that one write changed: for each, how it was at first and how it is now.
export class Changes {
	#byRow = new Map();

	constructor(version) {
		this.version = version;
	}

	record(kind, before, after) {
		const { id } = after ?? before;
		const first = this.#byRow.get(kind + id) ?? { before };
		this.#byRow.set(kind + id, { kind, id, before: first.before, after, version: this.version });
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
