import { addDays } from "../../../rules/dates.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient } from "../../store/hooks.js";
import { weekRange } from "../../utils/dates.js";
import { plural } from "../../utils/words.js";
import { copyingWeek, shiftsToCopy } from "./scheduleWrites.js";
import { useWeekDays } from "./useWeek.js";

// The copy button's { disabled, onPress }. `week` is the shown week's useWeekDays.
export function useWeekCopy(weekStart, week) {
	const client = useClient();
	const confirm = useConfirm();
	const notify = useNotify();
	const from = addDays(weekStart, -7);
	const previous = useWeekDays(from);

	async function onPress() {
		if (!previous.complete || !week.complete) {
			previous.retry();
			return notify("Copying these weeks needs a connection.", { tone: "amber" });
		}
		const { length } = shiftsToCopy(client.store.getState(), weekStart);
		if (length === 0) {
			return notify(`${weekRange(from)} has no shifts that this week lacks.`, { tone: "blue" });
		}
		const agreed = await confirm({
			title: `Copy ${weekRange(from)} into ${weekRange(weekStart)}?`,
			text: "Days that already have a shift stay as they are. People on leave are skipped.",
			confirmLabel: `Copy ${plural(length, "shift")}`,
		});
		if (agreed) client.write(copyingWeek(client.store.getState(), weekStart));
	}

	return { disabled: previous.loading || week.loading, onPress };
}
