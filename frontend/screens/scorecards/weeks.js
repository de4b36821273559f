import { addDays } from "../../../rules/dates.js";
import { compareText } from "../../../rules/naturalOrder.js";
import { dayAndMonth, fullDate } from "../../utils/dates.js";
import { plural } from "../../utils/words.js";

// With its year, since scorecards go back further than one.
export const weekName = (weekStart) =>
	`${dayAndMonth(weekStart)} – ${fullDate(addDays(weekStart, 6))}`;

export const newestWeekFirst = (rows) =>
	[...rows].sort((a, b) => compareText(b.weekStart, a.weekStart));

export const weekSummary = ({ count, averageScore, platinumRate }) =>
	[
		plural(count, "driver"),
		`average ${averageScore.toFixed(1)}`,
		`${platinumRate.toFixed(1)}% platinum`,
	].join(" · ");
