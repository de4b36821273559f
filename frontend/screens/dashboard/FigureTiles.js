import { useNavigation } from "@react-navigation/native";
import { Tile, TileGrid } from "../../components/Tile.js";
import { useAbilities, useRecords, useRecordsWhere, useToday } from "../../store/hooks.js";

const SCORES = {
	list: { ability: "scorecards.edit", screen: "ScorecardWeek" },
	source: { ability: "scorecards.edit", screen: "Scorecards" },
	lacks: "drivers' scorecards",
};
const PEOPLE = {
	ability: "people.edit",
	screen: "HR",
	params: () => ({ tab: "employees", filter: "drivers" }),
};

// A figure opens its `list`. With nothing to count yet, it leads to its `source` instead.
const TILES = [
	{
		name: "activeDrivers",
		caption: "Active drivers",
		icon: "people",
		tone: "blue",
		format: String,
		list: PEOPLE,
	},
	{
		name: "averageScore",
		caption: "Average score",
		icon: "speedometer",
		tone: "green",
		format: (score) => score.toFixed(1),
		...SCORES,
	},
	{
		name: "platinumRate",
		caption: "Platinum rate",
		icon: "ribbon",
		tone: "violet",
		format: (rate) => `${rate.toFixed(1)}%`,
		...SCORES,
	},
	{
		name: "scheduledToday",
		caption: "Scheduled today",
		icon: "calendar",
		tone: "amber",
		format: String,
		list: { ability: "rollCall.read", screen: "RollCall", params: (today) => ({ date: today }) },
		source: { ability: "schedule.edit", screen: "Schedule" },
		lacks: "drivers to the schedule",
	},
];

function useFigures(today) {
	const [figures = {}] = useRecords("dashboards");
	const shifts = useRecordsWhere("scheduleEntries", "date", today);
	// Past midnight with no network, the record still counts yesterday's shifts.
	const isStale = figures.date !== today && typeof figures.scheduledToday === "number";
	return isStale ? { ...figures, scheduledToday: shifts.length } : figures;
}

export function FigureTiles() {
	const navigation = useNavigation();
	const can = useAbilities();
	const today = useToday();
	const figures = useFigures(today);
	const hasDrivers = typeof figures.activeDrivers === "number";

	function tileOf({ name, format, list, source, lacks, ...look }) {
		const isKnown = typeof figures[name] === "number";
		const target = isKnown ? list : hasDrivers ? source : PEOPLE;
		const open = () => navigation.navigate(target.screen, target.params?.(today));
		const mayOpen = can(target.ability);
		const prompt = `${mayOpen ? "Add" : "Ask a manager to add"} ${hasDrivers ? lacks : "drivers"}`;
		return (
			<Tile
				key={name}
				{...look}
				figure={isKnown ? format(figures[name]) : "—"}
				hint={!isKnown && prompt}
				onPress={mayOpen ? open : undefined}
			/>
		);
	}

	return <TileGrid>{TILES.map(tileOf)}</TileGrid>;
}
