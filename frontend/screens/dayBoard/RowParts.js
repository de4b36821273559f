import { StatusChip } from "../../components/StatusChip.js";
import { Txt } from "../../components/Txt.js";
import { VAN_STATUSES } from "../fleet/vanStatuses.js";
import { ANSWER_LOOKS } from "./wording.js";

export function AnswerChip({ status }) {
	return <StatusChip {...ANSWER_LOOKS[status]} />;
}

export function VanChip({ row }) {
	if (row.vehicleId) {
		const look = VAN_STATUSES[row.vanTrouble] ?? { icon: "bus", tone: "blue" };
		return <StatusChip {...look} label={row.vanName} shrinks />;
	}
	return row.lacksVan ? <StatusChip label="No van" icon="walk" /> : null;
}

// `notes` is [{ text, tone }].
export function Notes({ notes, ...rest }) {
	if (notes.length === 0) return null;
	return (
		<Txt variant="caption" {...rest}>
			{notes.map(({ text, tone }, index) => (
				<Txt key={text} variant="caption" tone={tone}>
					{index > 0 ? ` · ${text}` : text}
				</Txt>
			))}
		</Txt>
	);
}
