import { useCallback } from "react";
import { addDays } from "../../../rules/dates.js";
import { useAbilities, useToday } from "../../store/hooks.js";
import { FILTERS } from "./arrangement.js";

const DRIVER_FILTERS = ["confirmed", "pending", "declined", "noResponse"];

const isRealDate = (text) =>
	/^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

// The day and the filter live in the address, which anyone can mistype.
export function useBoardParams({ route, navigation }) {
	const today = useToday();
	const tomorrow = addDays(today, 1);
	const isStaff = useAbilities()("rollCall.run");
	const { date, filter } = route.params ?? {};
	// Drivers are sent their colleagues' rows for these two days only.
	const isShownDate = isStaff ? isRealDate(date) : date === today;
	const isFilter = (isStaff ? Object.keys(FILTERS) : DRIVER_FILTERS).includes(filter);

	return {
		date: isShownDate ? date : tomorrow,
		filter: isFilter ? filter : "all",
		onDate: useCallback(
			(day) => navigation.setParams({ date: day === tomorrow ? undefined : day }),
			[navigation, tomorrow],
		),
		onFilter: useCallback(
			(name) => navigation.setParams({ filter: name === "all" ? undefined : name }),
			[navigation],
		),
	};
}
