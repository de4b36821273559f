import { StyleSheet, View } from "react-native";
import { figureText, METRICS, metricNamed } from "../../../rules/scores.js";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Txt } from "../../components/Txt.js";
import { space, useIsWide } from "../../theme/index.js";
import { TierChip, tierLooks } from "./TierChip.js";

const HEADINGS = {
	overallScore: "Score",
	packagesDelivered: "Packages",
	deliveryCompletionRate: "DCR",
	dcrDefects: "Defects",
	customerFeedbackScore: "Feedback",
	safetyEvents: "Safety",
	seatbeltRate: "Seatbelt",
	speedingEvents: "Speeding",
};

const useColumns = () => (useIsWide() ? METRICS : [metricNamed("overallScore")]);

// Each row speaks its own labels, so a screen reader skips the headings.
export function ScoreHeadings() {
	const columns = useColumns();
	return (
		<Row aria-hidden gap="none" style={styles.headings}>
			<Txt variant="small" tone="quiet" style={styles.name}>
				Driver
			</Txt>
			{columns.map(({ name }) => (
				<Txt key={name} variant="small" tone="quiet" style={styles.figure}>
					{HEADINGS[name]}
				</Txt>
			))}
			<View style={styles.tier}>
				<Txt variant="small" tone="quiet">
					Tier
				</Txt>
			</View>
		</Row>
	);
}

export function ScoreRow({ scorecard, fullName, onPress }) {
	const columns = useColumns();
	const spoken = columns.map(({ name, label }) => `${label} ${figureText(name, scorecard[name])}`);
	return (
		<ListRow
			title={fullName}
			label={[fullName, tierLooks[scorecard.tier].label, ...spoken].join(", ")}
			row={scorecard}
			onPress={onPress}
			trailing={
				<Row gap="none">
					{columns.map(({ name }, index) => (
						<Txt key={name} variant={index === 0 ? "strong" : "caption"} style={styles.figure}>
							{figureText(name, scorecard[name])}
						</Txt>
					))}
					<Row style={styles.tier}>
						<TierChip tier={scorecard.tier} />
					</Row>
				</Row>
			}
		/>
	);
}

const styles = StyleSheet.create({
	headings: { paddingHorizontal: space.lg, marginBottom: -space.xs },
	name: { flex: 1 },
	figure: { width: 68, textAlign: "right", fontVariant: ["tabular-nums"] },
	tier: { minWidth: 108, paddingLeft: space.lg },
});
