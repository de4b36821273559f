import { StatusChip } from "../../components/StatusChip.js";
import { ANSWER_LOOKS } from "../dayBoard/wording.js";

const LOOKS = {
	...ANSWER_LOOKS,
	pending: { ...ANSWER_LOOKS.pending, label: "Answer needed" },
	upcoming: { label: "Not open yet", icon: "time-outline", tone: "neutral" },
};

export function OwnStatusChip({ day: { status, phase } }) {
	if (!status) return null;
	return <StatusChip {...LOOKS[status === "pending" && phase === "upcoming" ? phase : status]} />;
}
