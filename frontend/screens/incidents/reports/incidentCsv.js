import { saveTextFile } from "../../../services/device/exportFile";
import { CSV_TYPE, toCsv } from "../../../utils/csv.js";
import { momentOf } from "../incidentFormSchema.js";
import { fieldLabel, fieldText } from "../incidentWords.js";
import { readAll } from "./reading.js";

const WORDED = [
	"vehicleId",
	"employeeId",
	"type",
	"severity",
	"status",
	"damageAreas",
	"description",
	"outcome",
	"claimReference",
];
const HEADINGS = [
	"Date",
	"Time",
	...WORDED.map(fieldLabel),
	"Repair cost",
	"Closed",
	"Photos",
	"Id",
];

export function incidentCsv(incidents, names) {
	const localOf = (timestamp) => momentOf(Date.parse(timestamp), names.zone);
	const cellsOf = (incident) => [
		...Object.values(localOf(incident.occurredAt)),
		...WORDED.map((field) => fieldText(field, incident[field], names)),
		incident.repairCost,
		incident.closedAt && localOf(incident.closedAt).date,
		incident.photoUrls.length,
		incident.id,
	];
	return toCsv(HEADINGS, incidents.map(cellsOf));
}

export async function exportIncidents(client, filters, names) {
	const text = incidentCsv(await readAll(client, "/incidents", filters), names);
	await saveTextFile({ name: `incidents-${names.today}.csv`, text, mimeType: CSV_TYPE });
}
