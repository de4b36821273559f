import { isOffTheRoad } from "../../../rules/vans.js";
import { holderOf, rowOf } from "./board.js";
import { vanStateText } from "./wording.js";

// Why a change cannot be reversed along with the `others`, or null.
function obstacleTo(board, { employeeId, from }, others) {
	if (!from) return null;
	const row = rowOf(board, employeeId);
	if (row.hasLeft) return `${row.name} has left`;
	const van = board.vehicles[from];
	if (isOffTheRoad(van)) return vanStateText(van.name, van.status);
	const holder = holderOf(board, from);
	const isFreed = !holder || others.some((other) => other.employeeId === holder.id);
	return isFreed ? null : `${van.name} is taken: ${holder.name} has it`;
}

// Reverses what still stands of `changes`, and leaves alone whatever has changed since.
// Gives { changes, obstacle }, the second being the first reason why a van could not go back.
export function planUndo(board, changes) {
	let standing = changes.filter(({ employeeId, to }) => {
		const row = rowOf(board, employeeId);
		return row?.vehicleId === to && row.status !== "declined";
	});
	let obstacle = null;
	// A driver who keeps their van may block another who would have got it back.
	for (;;) {
		const obstacles = standing.map((change) => obstacleTo(board, change, standing));
		if (!obstacles.some(Boolean)) break;
		obstacle ??= obstacles.find(Boolean);
		standing = standing.filter((_, index) => !obstacles[index]);
	}
	return {
		changes: standing.map(({ employeeId, from, to }) => ({ employeeId, from: to, to: from })),
		obstacle,
	};
}
