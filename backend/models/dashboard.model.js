import { decimal, integer, text } from "./columns.js";

export const dashboards = {
	noun: "dashboard",
	attributes: {
		date: text(),
		activeDrivers: integer(),
		averageScore: decimal(),
		platinumRate: decimal(),
		scheduledToday: integer(),
	},
};
