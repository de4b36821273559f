import { StatusChip } from "../../components/StatusChip.js";
import { Txt } from "../../components/Txt.js";
import { ANSWER_LOOKS } from "./wording.js";

export function AnswerChip({ status }) {
	return <StatusChip {...ANSWER_LOOKS[status]} />;
}

export const VAN_LOOKS = {
	active: { icon: "bus", tone: "blue" },
	maintenance: { label: "Maintenance", icon: "construct", tone: "amber" },
	grounded: { label: "Grounded", icon: "ban", tone: "red" },
	retired: { label: "Retired", icon: "archive", tone: "neutral" },
};

export function VanChip({ row }) {
	if (row.vehicleId) {
		return <StatusChip {...VAN_LOOKS[row.vanTrouble ?? "active"]} label={row.vanName} />;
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
