import { useCallback, useState } from "react";
import { addDays } from "../../../rules/dates.js";
import { useQuickParams } from "../../navigation/useQuickParams.js";
import { useAbilities, useToday } from "../../store/hooks.js";
import { FILTERS } from "./arrangement.js";

const DRIVER_FILTERS = ["confirmed", "pending", "declined", "noResponse"];

const isRealDate = (text) =>
	/^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

// The day lives in the address, which anyone can mistype. A link may name a filter too, but
// choosing one stays out of the address, and lasts until the address changes.
export function useBoardParams({ route, navigation }) {
	const [params, setParams] = useQuickParams({ route, navigation });
	const today = useToday();
	const tomorrow = addDays(today, 1);
	const isStaff = useAbilities()("rollCall.run");
	const [chosen, setChosen] = useState(null);
	const wanted = chosen && chosen.under === route.params ? chosen.filter : params.filter;
	const filter = (isStaff ? Object.keys(FILTERS) : DRIVER_FILTERS).includes(wanted)
		? wanted
		: "all";
	// Drivers are sent their colleagues' rows for today and tomorrow only.
	const isShownDate = isStaff ? isRealDate(params.date) : params.date === today;

	return {
		date: isShownDate ? params.date : tomorrow,
		filter,
		onDate: useCallback(
			(date) => setParams({ date: date === tomorrow ? undefined : date, filter: undefined }),
			[setParams, tomorrow],
		),
		onFilter: useCallback(
			(name) => setChosen({ under: route.params, filter: name }),
			[route.params],
		),
	};
}
