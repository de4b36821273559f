// The rows that one write changed: for each, how it was at first and how it is now.
export class Changes {
	#byKind = new Map();

	constructor(version) {
		this.version = version;
	}

	record(kind, before, after) {
		if (!this.#byKind.has(kind)) this.#byKind.set(kind, new Map());
		const byId = this.#byKind.get(kind);
		const { id } = after ?? before;
		const earlier = byId.get(id);
		if (earlier) earlier.after = after;
		else byId.set(id, { kind, id, before, after, version: this.version });
	}

	get isEmpty() {
		return this.#byKind.size === 0;
	}

	of(kind) {
		return [...(this.#byKind.get(kind)?.values() ?? [])];
	}

	all() {
		return [].concat(...[...this.#byKind.keys()].map((kind) => this.of(kind)));
	}

	// Every version, old and new, of the changed rows of one kind.
	rowsOf(kind) {
		return this.of(kind).flatMap(({ before, after }) => [before, after].filter(Boolean));
	}

	touch(...kinds) {
		return kinds.some((kind) => this.#byKind.has(kind));
	}
}
