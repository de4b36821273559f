import { useConfirm } from "../../context/ConfirmContext.js";
import { vanStateText } from "./wording.js";

// Gives mayGive(van, name), which asks first when the van is in maintenance.
export function useMaintenanceCheck() {
	const confirm = useConfirm();
	return async (van, name) =>
		van?.status !== "maintenance" ||
		confirm({
			title: vanStateText(van.name, van.status),
			text: [van.statusReason, `Give it to ${name} only if it will be fit to drive.`]
				.filter(Boolean)
				.join("\n"),
			confirmLabel: "Give it anyway",
		});
}
