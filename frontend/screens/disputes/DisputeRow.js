import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { metricNamed } from "../../../rules/scores.js";
import { Column } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { StatusChip } from "../../components/StatusChip.js";
import { Txt } from "../../components/Txt.js";
import { weekName } from "../scorecards/weeks.js";
import { disputeLooks, isCountingDown, timeLeft } from "./wording.js";

const URGENT_DAYS = 2;

// Without `fullName`, the row is for a list that is all one driver's.
export function DisputeRow({ dispute, fullName }) {
	const navigation = useNavigation();
	const { id, metric, weekStart, status, daysLeft } = dispute;
	const [title, ...details] = [fullName, metricNamed(metric).label, weekName(weekStart)].filter(
		Boolean,
	);
	const isUrgent = status === "open" && daysLeft <= URGENT_DAYS;
	return (
		<ListRow
			title={title}
			caption={details.join("\n")}
			row={dispute}
			chevron
			onPress={() => navigation.navigate("Dispute", { id })}
			trailing={
				<Column gap="xxs" style={styles.standing}>
					<StatusChip {...disputeLooks[status]} />
					{isCountingDown(dispute) && (
						<Txt variant="small" tone={isUrgent ? "red" : "quiet"}>
							{timeLeft(daysLeft)}
						</Txt>
					)}
				</Column>
			}
		/>
	);
}

const styles = StyleSheet.create({ standing: { alignItems: "flex-end" } });
