import { METRICS } from "../../../rules/scores.js";
import { statusLooks } from "../hr/looks.js";

// In the order in which they need attention. `done` is the word once the import has run.
export const outcomeLooks = {
	rejected: { label: "Refused", icon: "close-circle", tone: "red" },
	skipped: { label: "Skipped", icon: "play-skip-forward-circle", tone: "amber" },
	added: { label: "To add", done: "Added", icon: "add-circle", tone: "green" },
	updated: { label: "To update", done: "Updated", icon: "sync-circle", tone: "blue" },
	unchanged: { label: "Unchanged", icon: "remove-circle", tone: "neutral" },
};

const FIELD_LABELS = {
	fullName: "Name",
	name: "Name",
	transporterId: "Transporter id",
	phone: "Phone",
	email: "Email",
	status: "Status",
	statusReason: "Reason",
	hireDate: "Hire date",
	notes: "Notes",
	plate: "Plate",
	vin: "VIN",
	type: "Type",
	...Object.fromEntries(METRICS.map(({ name, label }) => [name, label])),
};

function changeText({ field, from, to }) {
	const shown = (value) => {
		if (field === "status") return statusLooks[value]?.label.toLowerCase() ?? value;
		return value === null || value === "" ? "blank" : value;
	};
	return `${FIELD_LABELS[field]}: ${shown(from)} → ${shown(to)}`;
}

// One entry for each line of the file, those that need a look first.
export function linesOf(report) {
	const lines = new Map();
	for (const outcome of Object.keys(outcomeLooks)) {
		for (const { line, name, reason, changes = [] } of report[outcome]) {
			const details = reason ? [reason] : changes.map(changeText);
			lines.set(line, { id: String(line), outcome, name, details, warnings: [] });
		}
	}
	const aboutFile = [];
	for (const { line, reason } of report.warnings) {
		(lines.get(line)?.warnings ?? aboutFile).push(reason);
	}
	const needsLook = ({ name, warnings }) => Number(!name || warnings.length > 0);
	return { lines: [...lines.values()].sort((a, b) => needsLook(b) - needsLook(a)), aboutFile };
}
