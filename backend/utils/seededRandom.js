// Repeatable chance, for made-up data and trials. Never for secrets.
export function seededRandom(seed) {
	let state = Math.imul(seed + 1, 2654435761) || 1;
	// Marsaglia's xorshift32.
	function random() {
		state ^= state << 13;
		state ^= state >>> 17;
		state ^= state << 5;
		return (state >>> 0) / 2 ** 32;
	}
	const between = (low, high) => low + Math.floor(random() * (high - low + 1));
	return {
		random,
		between,
		chance: (odds) => random() < odds,
		pick: (items) => items[between(0, items.length - 1)],
	};
}
