import { Avatar } from "../../components/Avatar.js";
import { Column, Row } from "../../components/Layout.js";
import { Panel } from "../../components/Panel.js";
import { StatusChip } from "../../components/StatusChip.js";
import { SyncMark } from "../../components/SyncMark.js";
import { Txt } from "../../components/Txt.js";
import { useRoomFor } from "../../theme/index.js";
import { roleLabels } from "../../utils/words.js";

export function PersonCard({ name, role, lines = [], chip, row }) {
	return (
		<Panel>
			<Row wrap gap="lg">
				<Avatar name={name} size={60} />
				<Column gap="xs" style={useRoomFor(160)}>
					<Txt variant="heading" level={2}>
						{name}
					</Txt>
					{lines.filter(Boolean).map((line) => (
						<Txt key={line} variant="caption" selectable>
							{line}
						</Txt>
					))}
					<Row wrap>
						<StatusChip tone="blue" label={roleLabels[role]} />
						{chip && <StatusChip {...chip} />}
						{row && <SyncMark row={row} />}
					</Row>
				</Column>
			</Row>
		</Panel>
	);
}
