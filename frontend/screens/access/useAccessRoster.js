import { useMemo } from "react";
import { accessRoster } from "../../../rules/access.js";
import { toTimestamp } from "../../../rules/dates.js";
import { isErased } from "../../../rules/deletion.js";
import { useNow, useRecords } from "../../store/hooks.js";
import { compareNames } from "../../utils/compareNames.js";

export function useAccessRoster() {
	const employees = useRecords("employees");
	const users = useRecords("users");
	const invites = useRecords("invites");
	const now = useNow();
	return useMemo(
		() =>
			accessRoster({ employees, users, invites }, toTimestamp(now))
				.filter(({ employee }) => !isErased(employee))
				.sort((a, b) => compareNames(a.employee.fullName, b.employee.fullName)),
		[employees, users, invites, now],
	);
}
