import { useMemo } from "react";
import { useOrganisation, useTable, useToday } from "../../store/hooks.js";

// What turns a record's ids and timestamps into words.
export function useNames() {
	const employees = useTable("employees");
	const vehicles = useTable("vehicles");
	const { name: station, timeZone: zone } = useOrganisation();
	const today = useToday();
	return useMemo(
		() => ({
			station,
			zone,
			today,
			person: (id) => employees[id]?.fullName ?? "Unknown",
			van: (id) => vehicles[id]?.name ?? "Unknown van",
		}),
		[employees, vehicles, station, zone, today],
	);
}
