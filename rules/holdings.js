// Who had a van's keys. A holding runs from heldFrom up to, but not including, heldUntil.
import { compareText } from "./naturalOrder.js";

export const HOLDERS_SHOWN = 6;

export const wasDriven = ({ heldFrom, heldUntil }) => heldFrom < heldUntil;

export const heldAt = ({ heldFrom, heldUntil }, at) => heldFrom <= at && at < heldUntil;

// Of one van's holdings: whoever held it at that timestamp, then the few before, latest first.
export const holdersUpTo = (holdings, at) =>
	holdings
		.filter((holding) => wasDriven(holding) && holding.heldFrom <= at)
		.sort(
			(a, b) =>
				heldAt(b, at) - heldAt(a, at) ||
				compareText(b.heldFrom, a.heldFrom) ||
				// A late correction starts at the same time as the holding that it replaced.
				Boolean(a.releasedAt) - Boolean(b.releasedAt) ||
				b.version - a.version,
		)
		.slice(0, HOLDERS_SHOWN);
