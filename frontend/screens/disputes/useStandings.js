import { useMemo } from "react";
import { standingOn } from "../../../rules/disputes.js";
import { compareText } from "../../../rules/naturalOrder.js";
import { useToday } from "../../store/hooks.js";

const urgency = ({ status, daysLeft }) => (status === "open" ? daysLeft : Number.MAX_SAFE_INTEGER);

// The disputes as they stand today, network or not: open ones by deadline, then the newest.
export function useStandings(disputes) {
	const today = useToday();
	return useMemo(
		() =>
			disputes
				.map((dispute) => ({ ...dispute, ...standingOn(today, dispute) }))
				.sort((a, b) => urgency(a) - urgency(b) || compareText(b.openedAt, a.openedAt)),
		[disputes, today],
	);
}
