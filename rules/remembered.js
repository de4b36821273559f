// For a pure function of a few texts or numbers that is asked the same things over and over.
export function remembered(work) {
	const known = new Map();
	return (...given) => {
		const key = given.join();
		if (!known.has(key)) {
			if (known.size >= 5000) known.clear();
			known.set(key, work(...given));
		}
		return known.get(key);
	};
}
