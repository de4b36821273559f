import { useMemo } from "react";
import { sortNaturally } from "../../../rules/naturalOrder.js";
import { useRecords } from "../../store/hooks.js";

// Retired vans and people who have left are offered too, since an incident can be found late.
export function useVanOptions() {
	const vehicles = useRecords("vehicles");
	return useMemo(
		() =>
			sortNaturally(vehicles, ({ name }) => name).map(({ id, name, plate, status }) => ({
				value: id,
				label: name,
				caption: status === "active" ? plate : `${plate} · ${status}`,
			})),
		[vehicles],
	);
}

export function usePeopleOptions() {
	const employees = useRecords("employees");
	return useMemo(
		() =>
			sortNaturally(employees, ({ fullName }) => fullName).map(({ id, fullName, status }) => ({
				value: id,
				label: fullName,
				avatar: fullName,
				caption: status === "terminated" ? "Has left" : undefined,
			})),
		[employees],
	);
}
