import { Avatar } from "../../components/Avatar.js";
import { Column, Row } from "../../components/Layout.js";
import { Panel } from "../../components/Panel.js";
import { StatusChip } from "../../components/StatusChip.js";
import { Txt } from "../../components/Txt.js";
import { roleLabels } from "../../utils/words.js";

export function PersonCard({ name, role, lines, chip }) {
	return (
		<Panel>
			<Row gap="lg">
				<Avatar name={name} size={60} />
				<Column grow gap="xs">
					<Txt variant="heading">{name}</Txt>
					{lines.filter(Boolean).map((line) => (
						<Txt key={line} variant="caption" selectable>
							{line}
						</Txt>
					))}
					<Row wrap>
						<StatusChip tone="blue" label={roleLabels[role]} />
						{chip && <StatusChip {...chip} />}
					</Row>
				</Column>
			</Row>
		</Panel>
	);
}
