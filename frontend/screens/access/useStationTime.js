import { useCallback } from "react";
import { useOrganisation, useToday } from "../../store/hooks.js";
import { dateAndTime } from "../../utils/dates.js";

// Gives a function that words a timestamp on the station's clock: "Today, 17:05".
export function useStationTime() {
	const { timeZone } = useOrganisation();
	const today = useToday();
	return useCallback((timestamp) => dateAndTime(timestamp, timeZone, today), [timeZone, today]);
}
