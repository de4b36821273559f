import { useRecordsWhere } from "../../store/hooks.js";

// The server refuses to disable, demote or terminate this person, so no screen offers it.
export function useIsLastOwner(employeeId) {
	const owners = useRecordsWhere("users", "role", "owner").filter(({ active }) => active);
	return owners.length === 1 && owners[0].employeeId === employeeId;
}
