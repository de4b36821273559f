import { View } from "react-native";
import { SyncMark } from "../../components/SyncMark.js";
import { Touchable } from "../../components/Touchable.js";
import { Txt } from "../../components/Txt.js";
import { space, themedStyles, TOUCH_TARGET, useIsWide } from "../../theme/index.js";
import { AnswerChip, Notes, VanChip } from "./RowParts.js";
import { ANSWER_LOOKS, shiftText } from "./wording.js";

function spokenRow(row, notes, hint) {
	const van = row.vanName ?? (row.lacksVan && "No van");
	const parts = [row.name, ANSWER_LOOKS[row.status].label, van, shiftText(row)];
	const unsent = row.pending && "Waiting to send";
	return [...parts, ...notes.map(({ text }) => text), unsent, hint].filter(Boolean).join(", ");
}

// One person's answer and van together: in columns on a desktop, on two lines on a phone.
// Notes are cut to one line, since a row that changed height would move under a finger.
export function CrewRow({ row, notes, hint, onPress, actions }) {
	const styles = useStyles();
	const isWide = useIsWide();
	const unsent = row.pending && <SyncMark row={row} compact />;
	const name = (
		<Txt variant="strong" numberOfLines={1} style={styles.shrink}>
			{row.name}
		</Txt>
	);

	return (
		<View style={styles.row}>
			<Touchable
				label={spokenRow(row, notes, hint)}
				onPress={onPress}
				style={isWide ? styles.columns : styles.lines}
			>
				{isWide ? (
					<>
						<View style={styles.person}>
							{name}
							<Notes notes={notes} numberOfLines={1} />
						</View>
						<Txt variant="caption" numberOfLines={2} style={styles.shift}>
							{shiftText(row)}
						</Txt>
						<View style={[styles.cell, styles.answer]}>
							<AnswerChip status={row.status} />
						</View>
						<View style={[styles.cell, styles.van]}>
							<VanChip row={row} />
							{unsent}
						</View>
					</>
				) : (
					<>
						<View style={styles.line}>
							{name}
							{unsent}
							<View style={styles.vanAtRight}>
								<VanChip row={row} />
							</View>
						</View>
						<View style={styles.line}>
							<AnswerChip status={row.status} />
							<Notes
								notes={[...notes, { text: shiftText(row), tone: "quiet" }]}
								numberOfLines={1}
								style={styles.shrink}
							/>
						</View>
					</>
				)}
			</Touchable>
			<View style={styles.actions}>{actions}</View>
		</View>
	);
}

const useStyles = themedStyles(() => ({
	row: { flexDirection: "row", alignItems: "center" },
	columns: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		minHeight: 52,
		paddingLeft: space.lg,
		paddingVertical: space.xs,
	},
	lines: {
		flex: 1,
		gap: space.xxs,
		paddingLeft: space.md,
		paddingRight: space.xs,
		paddingVertical: space.sm,
	},
	person: { flex: 1 },
	shrink: { flexShrink: 1 },
	shift: { width: "21%", minWidth: 136 },
	cell: { flexDirection: "row", alignItems: "center", gap: space.xs },
	line: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: 26 },
	vanAtRight: { maxWidth: "55%", marginLeft: "auto", overflow: "hidden" },
	answer: { minWidth: 116 },
	van: { minWidth: 92, maxWidth: "25%", overflow: "hidden" },
	actions: {
		flexDirection: "row",
		justifyContent: "flex-end",
		minWidth: 2 * TOUCH_TARGET + space.md,
		paddingRight: space.xs,
	},
}));
