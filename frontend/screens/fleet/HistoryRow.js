import { memo } from "react";
import { ListRow } from "../../components/ListRow.js";
import { Txt } from "../../components/Txt.js";
import { dateAndTime } from "../../utils/dates.js";
import { IncidentRow } from "../incidents/IncidentRow.js";
import { holdingSpan } from "../incidents/incidentWords.js";
import { statusChangeTitle } from "./vanHistory.js";
import { VAN_STATUSES } from "./vanStatuses.js";

export const HistoryRow = memo(function HistoryRow({ kind, record, names }) {
	if (kind === "incident") return <IncidentRow incident={record} names={names} />;
	if (kind === "driver") {
		return (
			<ListRow
				icon="key"
				tone="neutral"
				title={names.person(record.employeeId)}
				caption={`Had the keys · ${holdingSpan(record, names)}`}
			/>
		);
	}
	const { icon, tone } = VAN_STATUSES[record.to];
	const by = record.byEmployeeId && names.person(record.byEmployeeId);
	return (
		<ListRow
			icon={icon}
			tone={tone}
			title={statusChangeTitle(record)}
			caption={[dateAndTime(record.at, names.zone, names.today), by].filter(Boolean).join(" · ")}
		>
			{Boolean(record.reason) && (
				<Txt variant="caption" tone="text">
					{record.reason}
				</Txt>
			)}
		</ListRow>
	);
});
