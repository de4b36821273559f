import { useMemo } from "react";
import { ERASED_NAME } from "../../../rules/deletion.js";
import { useTable, useViewer } from "../../store/hooks.js";
import { shortDate } from "../../utils/dates.js";

const GROUPS = {
	org: { title: "Everyone", icon: "megaphone-outline", tone: "blue" },
	staff: { title: "Staff", icon: "shield-checkmark-outline", tone: "violet" },
};
const NOTICES = { title: "Your notices", icon: "notifications-outline", tone: "amber" };

export function useChatNames() {
	const users = useTable("users");
	const employees = useTable("employees");
	const viewerId = useViewer()?.id;

	return useMemo(() => {
		function nameOf(userId) {
			if (!userId) return "Station";
			return employees[users[userId]?.employeeId]?.fullName ?? ERASED_NAME;
		}

		// Gives the title, an icon and tone or an avatar, and `closed`: why nobody can be written to.
		function describe({ kind, date, memberIds }) {
			if (GROUPS[kind]) return GROUPS[kind];
			if (kind === "rollCall") {
				return { title: `Roll call, ${shortDate(date)}`, icon: "hand-left-outline", tone: "green" };
			}
			const others = memberIds.filter((id) => id !== viewerId);
			if (others.length === 0) return { ...NOTICES, closed: "Only you see these notices." };
			const title = others.map(nameOf).join(", ");
			const isReachable = others.some((id) => users[id]?.active);
			return { title, avatar: title, closed: !isReachable && "This person no longer has access." };
		}

		return { nameOf, describe };
	}, [users, employees, viewerId]);
}
