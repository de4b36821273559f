import { StatusChip } from "../../components/StatusChip.js";

const LOOKS = {
	upcoming: { label: "Not open yet", icon: "time-outline", tone: "neutral" },
	pending: { label: "Answer needed", icon: "time", tone: "amber" },
	confirmed: { label: "Confirmed", icon: "checkmark-circle", tone: "green" },
	declined: { label: "Declined", icon: "close-circle", tone: "red" },
	noResponse: { label: "No response", icon: "help-circle", tone: "neutral" },
};

export function OwnStatusChip({ day: { status, phase } }) {
	if (!status) return null;
	return <StatusChip {...LOOKS[status === "pending" && phase === "upcoming" ? phase : status]} />;
}
