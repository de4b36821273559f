import { memo, useDeferredValue, useState } from "react";
import { Button } from "../../components/Button.js";
import { Column, Row } from "../../components/Layout.js";
import { Txt } from "../../components/Txt.js";
import { space, themedStyles, useRoomFor } from "../../theme/index.js";
import { plural } from "../../utils/words.js";
import { sortRows } from "../dayBoard/arrangement.js";
import { useBoard } from "../dayBoard/useBoard.js";
import { useBoardActions } from "../dayBoard/useBoardActions.js";
import { someNames } from "../dayBoard/wording.js";

// At twice its size the bar would hide the list.
const PINNED = { maxFontSizeMultiplier: 1.3 };

function situationOf({ needing, free, filled }) {
	const need = `${plural(needing.length, "driver needs", "drivers need")} a van`;
	if (needing.length > 0 && free > 0) {
		return { title: need, text: `${free} free. Usual vans go first.` };
	}
	const title = filled ? `${plural(filled.given, "van")} given` : need;
	if (needing.length === 0) {
		return filled
			? { title, text: "Everyone who needs a van has one." }
			: { title: "Everyone who needs a van has one", text: "Tap a driver to change theirs." };
	}
	const names = someNames(sortRows(needing).map(({ name }) => name));
	return { title, text: `No active van is free for ${names}.`, tone: "red" };
}

const Bar = memo(function Bar({ board, filled, setFilled }) {
	const styles = useStyles();
	const room = useRoomFor(80);
	const { fill } = useBoardActions();
	if (board.date < board.today) return null;

	const needing = board.rows.filter(({ lacksVan }) => lacksVan);
	const free = board.freeVanIds.length;
	const { title, text, tone } = situationOf({ needing, free, filled });

	function undo() {
		filled.undo();
		setFilled(null);
	}

	// Fill keeps its place, so that a double tap cannot land on Undo.
	return (
		<Row wrap style={styles.bar}>
			<Column gap="none" role="status" style={room}>
				<Txt variant="strong" {...PINNED}>
					{title}
				</Txt>
				<Txt variant="caption" tone={tone} {...PINNED}>
					{text}
				</Txt>
			</Column>
			<Row>
				{filled && (
					<Button small variant="outlined" label="Undo" aria-label="Undo fill" onPress={undo} />
				)}
				<Button
					small
					label="Fill vans"
					disabled={needing.length === 0 || free === 0}
					onPress={() => setFilled(fill(board.date) ?? filled)}
				/>
			</Row>
		</Row>
	);
});

// It answers its own buttons at once, and follows a tapped row a frame later.
export function FillBar({ date }) {
	const board = useBoard(date);
	const [filled, setFilled] = useState(null);
	const earlier = { board: useDeferredValue(board), filled: useDeferredValue(filled) };
	const shown = filled === earlier.filled ? earlier.board : board;
	return <Bar board={shown} filled={filled} setFilled={setFilled} />;
}

const useStyles = themedStyles((colors) => ({
	bar: {
		justifyContent: "flex-end",
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderTopWidth: 1,
		borderColor: colors.hairline,
	},
}));
