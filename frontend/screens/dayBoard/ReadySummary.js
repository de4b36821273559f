import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { IconTile } from "../../components/IconTile.js";
import { Column, Row } from "../../components/Layout.js";
import { Panel } from "../../components/Panel.js";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt.js";
import { useAbilities } from "../../store/hooks.js";
import { radius, space, themedStyles, TOUCH_TARGET, useIsRoomy } from "../../theme/index.js";
import { plural } from "../../utils/words.js";
import { summaryOf } from "./board.js";
import { ANSWER_LOOKS, dayTitle, windowText } from "./wording.js";

const FIGURES = {
	...ANSWER_LOOKS,
	all: { label: "Scheduled", icon: "people", tone: "text" },
	withoutVan: { label: "Without a van", icon: "walk", tone: "amber" },
	free: { label: "Vans free", icon: "bus", tone: "blue" },
	short: { label: "Vans short", icon: "warning", tone: "red" },
};
const ANSWER_FIGURES = ["all", "confirmed", "pending", "declined", "noResponse"];
const VAN_FIGURES = ["withoutVan", "free", "short"];
const ONLY_IF_ANY = ["noResponse", "short"];

// One line keeps the summary's height steady, but large text needs more to be read whole.
function useFitted() {
	return { numberOfLines: useWindowDimensions().fontScale > 1 ? 2 : 1, maxFontSizeMultiplier: 1.3 };
}

// With `selected` it is one of a set of filters; without, it leads to another screen.
const Figure = memo(function Figure({ name, count, selected, onChoose }) {
	const styles = useStyles();
	const fitted = useFitted();
	const { label, icon, tone } = FIGURES[name];
	const ink = count > 0 ? tone : "quiet";
	return (
		<Touchable
			{...(selected !== undefined && { role: "radio", "aria-checked": selected })}
			label={`${count} ${label}`}
			onPress={() => onChoose(name)}
			style={[styles.figure, selected && styles.selected]}
			hoverStyle={selected ? styles.selected : undefined}
		>
			<Row gap="xs">
				<Icon name={icon} tone={ink} size={14} />
				<Txt variant="figure" tone={ink}>
					{count}
				</Txt>
			</Row>
			<Txt variant="small" tone="quiet" center {...fitted}>
				{label}
			</Txt>
		</Touchable>
	);
});

function emergenciesOf({ uncovered, displaced, flagged, short }) {
	return [
		uncovered > 0 && `${plural(uncovered, "shift")} to cover`,
		displaced > 0 && `${plural(displaced, "van")} to replace`,
		flagged > 0 && `${plural(flagged, "van")} to check`,
		short > 0 && `${plural(short, "van")} short`,
	]
		.filter(Boolean)
		.join(" · ");
}

function headlineOf(board, summary, isStaff) {
	const day = dayTitle(board);
	// Once every shift has started there is nothing left to get ready for.
	const isAhead = isStaff && board.rows.some(({ started }) => !started);
	if (isAhead && summary.isReady) {
		const detail = "Every shift is answered and settled";
		return { icon: "checkmark-circle", tone: "green", title: `${day} is ready`, detail };
	}
	const title = isAhead
		? `${day} is not ready`
		: `${summary.confirmed} of ${summary.all} confirmed`;
	const emergencies = isStaff && board.date >= board.today && emergenciesOf(summary);
	if (emergencies) return { icon: "alert-circle", tone: "red", title, detail: emergencies };
	const look = isAhead ? { icon: "hourglass", tone: "amber" } : { icon: "people", tone: "blue" };
	return { ...look, title, detail: windowText(board) };
}

function Progress({ summary }) {
	const styles = useStyles();
	const { confirmed, declined, all } = summary;
	return (
		<View aria-hidden style={styles.track}>
			<View style={[styles.confirmed, { width: `${(100 * confirmed) / all}%` }]} />
			<View style={[styles.declined, { width: `${(100 * declined) / all}%` }]} />
		</View>
	);
}

// Its height never depends on the figures, so the rows below it stay where they are.
export const ReadySummary = memo(function ReadySummary({ board, filter, onChoose }) {
	const styles = useStyles();
	const isRoomy = useIsRoomy();
	const { fontScale } = useWindowDimensions();
	const fitted = useFitted();
	const isStaff = useAbilities()("rollCall.run");
	const summary = summaryOf(board);
	const { icon, tone, title, detail } = headlineOf(board, summary, isStaff);

	const names = [...ANSWER_FIGURES, ...(isStaff ? VAN_FIGURES : [])].filter(
		(name) => summary[name] > 0 || name === filter || !ONLY_IF_ANY.includes(name),
	);
	const half = Math.floor(names.length / 2);
	const fitsOneLine = isRoomy || (!isStaff && fontScale <= 1);
	const lines = fitsOneLine ? [names] : [names.slice(0, half), names.slice(half)];

	return (
		<Panel
			role={filter ? "radiogroup" : "group"}
			aria-label={`Summary: ${dayTitle(board)}`}
			style={styles.panel}
		>
			<Row gap="md" style={styles.headline}>
				<IconTile icon={icon} tone={tone} />
				<Column grow gap="none">
					<Txt variant="heading" {...fitted}>
						{title}
					</Txt>
					<Txt variant="caption" tone={tone === "red" ? "red" : "quiet"} {...fitted}>
						{detail}
					</Txt>
				</Column>
			</Row>
			<Progress summary={summary} />
			{lines.map((line, index) => (
				<Row key={index} gap="xxs" style={styles.line}>
					{line.map((name) => (
						<Figure
							key={name}
							name={name}
							count={summary[name]}
							selected={filter && filter === name}
							onChoose={onChoose}
						/>
					))}
				</Row>
			))}
		</Panel>
	);
});

const useStyles = themedStyles((colors) => ({
	panel: { padding: space.sm, gap: space.xxs },
	headline: { paddingHorizontal: space.sm, paddingVertical: space.xs },
	line: { alignItems: "stretch" },
	figure: {
		flex: 1,
		minHeight: TOUCH_TARGET,
		alignItems: "center",
		paddingVertical: space.xs,
		borderRadius: radius.field,
		borderWidth: 1,
		borderColor: "transparent",
	},
	selected: { backgroundColor: colors.inset, borderColor: colors.tones.blue.ink },
	track: {
		flexDirection: "row",
		height: 6,
		marginHorizontal: space.sm,
		marginTop: space.xs,
		marginBottom: space.sm,
		borderRadius: radius.pill,
		backgroundColor: colors.hairline,
		overflow: "hidden",
	},
	confirmed: { backgroundColor: colors.tones.green.ink },
	declined: { backgroundColor: colors.tones.red.ink },
}));
