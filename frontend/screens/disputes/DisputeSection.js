import { Section } from "../../components/Section.js";
import { useRecordsWhere } from "../../store/hooks.js";
import { DisputeRow } from "./DisputeRow.js";
import { useStandings } from "./useStandings.js";

// The disputes whose `field` is `value`, or nothing if there are none.
export function DisputeSection({ title, field, value }) {
	const disputes = useStandings(useRecordsWhere("disputes", field, value));
	if (disputes.length === 0) return null;
	return (
		<Section title={title}>
			{disputes.map((dispute) => (
				<DisputeRow key={dispute.id} dispute={dispute} />
			))}
		</Section>
	);
}
