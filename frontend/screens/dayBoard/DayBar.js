import { memo } from "react";
import { StyleSheet } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { windowState } from "../../../rules/rollCall.js";
import { Button } from "../../components/Button.js";
import { DayStepper } from "../../components/DayStepper.js";
import { Row } from "../../components/Layout.js";
import {
	useAbilities,
	useNow,
	useOrganisation,
	useRecordsWhere,
	useToday,
} from "../../store/hooks.js";

function useOpenWindows(date) {
	const now = useNow();
	const { timeZone } = useOrganisation();
	return useRecordsWhere("scheduleEntries", "date", date).filter(
		(shift) => windowState(shift, timeZone, now) === "open",
	).length;
}

export const DayBar = memo(function DayBar({ date, onDate }) {
	const today = useToday();
	const tomorrow = addDays(today, 1);
	const openToday = useOpenWindows(today);
	const limits = useAbilities()("rollCall.run") ? {} : { min: today, max: tomorrow };
	const shortcut = { small: true, variant: "outlined" };

	return (
		<Row wrap>
			<DayStepper value={date} today={today} onChange={onDate} style={styles.stepper} {...limits} />
			{date !== today && openToday > 0 && (
				<Button {...shortcut} label={`Today · ${openToday} open`} onPress={() => onDate(today)} />
			)}
			{(date < today || date > tomorrow) && (
				<Button {...shortcut} label="Tomorrow" onPress={() => onDate(tomorrow)} />
			)}
		</Row>
	);
});

const styles = StyleSheet.create({ stepper: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
