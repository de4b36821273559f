// Each outbox entry has a storage key of its own, so that two tabs never overwrite each other's
// and a damaged cache cannot take an unsent write with it.
export const OUTBOX_PREFIX = "stationOps.outbox.";

const unreadable = (id) => ({
	id,
	order: 0,
	label: "An unsent change",
	effects: [],
	unreadable: true,
	failure: { code: "unreadable", message: "This device could not read it back from its storage." },
});

export function openOutboxStorage(storage, owner) {
	const prefix = `${OUTBOX_PREFIX}${owner}.`;
	let last = Promise.resolve();

	// One at a time, or a removal could overtake the save before it.
	function inTurn(work) {
		const turn = last.then(work);
		last = turn.catch(() => {});
		return turn;
	}

	async function read(key) {
		try {
			return JSON.parse(await storage.getItem(key));
		} catch {
			return unreadable(key.slice(prefix.length));
		}
	}

	return {
		save: ({ progress: _progress, unsaved: _unsaved, ...entry }) =>
			inTurn(() => storage.setItem(prefix + entry.id, JSON.stringify(entry))),
		remove: (id) => inTurn(() => storage.removeItem(prefix + id)),
		load: () =>
			inTurn(async () => {
				const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
				return (await Promise.all(keys.map(read))).filter(Boolean);
			}),
	};
}
