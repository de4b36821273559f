// Makes Date run `offset` milliseconds ahead of the real time. It is sent to pages as text, so
// it uses nothing outside itself. A page replays every move on a reload: the highest `move` wins.
export function shiftDate({ offset, move }) {
	const key = Symbol.for("shiftedDate");
	if (!globalThis[key]) {
		const realNow = Date.now;
		const now = () => realNow() + globalThis[key].offset;
		Date.now = now;
		globalThis.Date = new Proxy(Date, {
			construct: (RealDate, args, subclass) =>
				Reflect.construct(RealDate, args.length > 0 ? args : [now()], subclass),
			apply: (RealDate) => new RealDate(now()).toString(),
		});
		Date.prototype.constructor = Date;
	}
	if (move >= (globalThis[key]?.move ?? 0)) globalThis[key] = { offset, move };
}
