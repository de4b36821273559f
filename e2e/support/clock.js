import { milliseconds } from "date-fns/milliseconds";

// One running clock that the server and every device of a test follow.
export function createClock(startTime) {
	const followers = new Set();
	let shift = { offset: startTime ? offsetTo(startTime) : 0, move: 0 };

	async function moveTo(offset) {
		shift = { offset, move: shift.move + 1 };
		for (const follow of followers) await follow(shift);
	}

	return {
		now: () => new Date(Date.now() + shift.offset),
		set: (time) => moveTo(offsetTo(time)),
		advance: (duration) => moveTo(shift.offset + milliseconds(duration)),
		shift: () => shift,
		onMove(follow) {
			followers.add(follow);
			return () => followers.delete(follow);
		},
	};
}

function offsetTo(time) {
	const offset = new Date(time).getTime() - Date.now();
	if (Number.isNaN(offset)) throw new Error(`The clock cannot be set to "${time}".`);
	return offset;
}
