import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon } from "../../components/Icon.js";
import { Column } from "../../components/Layout.js";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt.js";
import { radius, themedStyles, usePalette } from "../../theme/index.js";
import { AREA_NAMES, areaList } from "./incidentWords.js";
import { DRAWING, shapesIn, ZONES } from "./vanDrawing.js";

const MARKS = {
	marked: { icon: "close", tone: "red" },
	known: { icon: "time-outline", tone: "amber" },
	free: { icon: "add", tone: "quiet" },
};

function Mark({ kind }) {
	const styles = useStyles();
	const { icon, tone } = MARKS[kind];
	return (
		<View style={[styles.mark, styles[kind]]}>
			<Icon name={icon} tone={tone} size={kind === "free" ? 14 : 20} />
		</View>
	);
}

// `marked` areas get a cross and `known` ones a clock. With `onToggle`, each area is a checkbox.
export function VanOutline({ marked, known = [], onToggle }) {
	const styles = useStyles();
	const colors = usePalette();

	function renderArea(area) {
		const kind = marked.includes(area) ? "marked" : known.includes(area) ? "known" : "free";
		const style = [styles.zone, places[area]];
		if (!onToggle) {
			return (
				<View key={area} style={style}>
					{kind !== "free" && <Mark kind={kind} />}
				</View>
			);
		}
		return (
			<Touchable
				key={area}
				role="checkbox"
				label={AREA_NAMES[area] + (known.includes(area) ? ", already logged" : "")}
				aria-checked={kind === "marked"}
				onPress={() => onToggle(area)}
				style={style}
			>
				<Mark kind={kind} />
			</Touchable>
		);
	}

	return (
		<Column gap="xs">
			<View style={styles.drawing}>
				<Svg
					aria-hidden
					width="100%"
					height="100%"
					viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}
				>
					{shapesIn(colors).map((shape) => (
						<Path key={shape.d} {...shape} />
					))}
				</Svg>
				{Object.keys(ZONES).map(renderArea)}
			</View>
			{marked.length > 0 && (
				<Txt variant="caption" tone="red" center>
					{areaList(marked)}
				</Txt>
			)}
			{known.length > 0 && (
				<Txt variant="caption" tone="amber" center>
					Already logged: {areaList(known)}
				</Txt>
			)}
		</Column>
	);
}

const share = (length, whole) => `${(100 * length) / whole}%`;

const places = StyleSheet.create(
	Object.fromEntries(
		Object.entries(ZONES).map(([area, { x, y, width, height }]) => [
			area,
			{
				left: share(x, DRAWING.width),
				top: share(y, DRAWING.height),
				width: share(width, DRAWING.width),
				height: share(height, DRAWING.height),
			},
		]),
	),
);

const useStyles = themedStyles((colors) => ({
	drawing: {
		width: "100%",
		maxWidth: 380,
		aspectRatio: DRAWING.width / DRAWING.height,
		alignSelf: "center",
	},
	zone: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.tile,
	},
	mark: {
		width: 30,
		height: 30,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		borderWidth: 2,
		backgroundColor: colors.card,
	},
	marked: { borderColor: colors.tones.red.ink },
	known: { borderColor: colors.tones.amber.ink },
	free: { width: 22, height: 22, borderWidth: 1, borderColor: colors.outline },
}));
