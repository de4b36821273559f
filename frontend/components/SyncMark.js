import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Txt } from "./Txt.js";

const WAITING = { icon: "time-outline", tone: "quiet", word: "Waiting to send" };
const FAILED = { icon: "alert-circle", tone: "red", word: "Not saved" };

export function SyncMark({ row, compact }) {
	if (!row?.pending && !row?.failed) return null;
	const { icon, tone, word } = row.failed ? FAILED : WAITING;
	return (
		<Row gap="xs" accessible role="img" aria-label={word}>
			<Icon name={icon} tone={tone} size={14} />
			{(!compact || row.failed) && (
				<Txt variant="small" tone={tone}>
					{word}
				</Txt>
			)}
		</Row>
	);
}
