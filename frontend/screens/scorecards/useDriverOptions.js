import { sortNaturally } from "../../../rules/naturalOrder.js";
import { useRecords } from "../../store/hooks.js";

// Today's drivers, and anyone else who has a recent scorecard.
export function useDriverOptions() {
	const scored = new Set(useRecords("scorecards").map(({ employeeId }) => employeeId));
	const drivers = useRecords("employees").filter(
		({ id, role, status }) => scored.has(id) || (role === "driver" && status !== "terminated"),
	);
	return sortNaturally(drivers, ({ fullName }) => fullName).map(({ id, fullName }) => ({
		value: id,
		label: fullName,
		avatar: fullName,
	}));
}
