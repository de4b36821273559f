import { OPENS_AT } from "../../../rules/rollCall.js";
import { Button } from "../../components/Button.js";
import { Row } from "../../components/Layout.js";
import { Panel } from "../../components/Panel.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Txt } from "../../components/Txt.js";
import { canRemind } from "../../services/device/reminders";
import { useReminderChoice } from "./useReminderChoice.js";

const REASON = `Your phone can remind you at ${OPENS_AT}, and an hour before your shift if you have not answered. It works with no signal.`;

export function ReminderOffer() {
	const { choice, turnOn, turnOff } = useReminderChoice();
	if (!canRemind || choice) return null;
	return (
		<Panel>
			<Txt variant="heading" level={2}>
				Never miss a roll call
			</Txt>
			<Txt tone="quiet">{REASON}</Txt>
			<Row wrap>
				<Button
					small
					icon="notifications-outline"
					variant="outlined"
					label="Turn on reminders"
					onPress={turnOn}
				/>
				<Button small variant="quiet" label="No thanks" onPress={turnOff} />
			</Row>
		</Panel>
	);
}

export function ReminderSwitch() {
	const { isOn, turnOn, turnOff } = useReminderChoice();
	if (!canRemind) return null;
	return (
		<Panel>
			<SwitchRow
				label="Roll call reminders"
				caption={REASON}
				value={isOn}
				onChange={isOn ? turnOff : turnOn}
			/>
		</Panel>
	);
}
