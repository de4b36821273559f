import { Linking } from "react-native";
import { useConfirm } from "../../context/ConfirmContext.js";
import { askToRemind } from "../../services/device/reminders";
import { useLocalValue } from "../../store/hooks.js";

// `choice` is "on", "off", or undefined until the driver has been asked. `isAllowed` is the phone's
// own setting, as last read.
export function useReminderChoice() {
	const confirm = useConfirm();
	const [choice, setChoice] = useLocalValue("reminders");
	const [isAllowed, setAllowed] = useLocalValue("remindersAllowed");

	async function turnOn() {
		const granted = await askToRemind();
		setAllowed(granted);
		setChoice("on");
		if (granted) return;
		const goesToSettings = await confirm({
			title: "Notifications are off for Station Ops",
			text: "Allow them in your phone's settings, and reminders start when you come back.",
			confirmLabel: "Open settings",
			cancelLabel: "Not now",
		});
		if (goesToSettings) Linking.openSettings();
	}

	const isOn = choice === "on" && Boolean(isAllowed);
	return { choice, isOn, setAllowed, turnOn, turnOff: () => setChoice("off") };
}
