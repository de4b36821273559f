// Local notifications only. No push token is asked for, so the library contacts no host.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "rollCall";

export const canRemind = true;

// Without a handler, one that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

async function openChannel() {
	if (Platform.OS !== "android") return;
	await Notifications.setNotificationChannelAsync(CHANNEL, {
		name: "Roll call reminders",
		importance: Notifications.AndroidImportance.HIGH,
	});
}

export const mayRemind = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToRemind() {
	// Android 13 asks only for an app that has a channel.
	await openChannel();
	const request = { ios: { allowAlert: true, allowSound: true } };
	return (await Notifications.requestPermissionsAsync(request)).granted;
}

async function replace(reminders) {
	await Notifications.cancelAllScheduledNotificationsAsync();
	await Notifications.dismissAllNotificationsAsync();
	if (reminders.length > 0) await openChannel();
	for (const { id, at, title, body } of reminders) {
		// iOS refuses a time that is not at least a moment ahead.
		if (at < Date.now() + 1000) continue;
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, body, sound: true },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: at,
				channelId: CHANNEL,
			},
		});
	}
}

let lastChange = Promise.resolve();

// Replaces every reminder with these, each { id, at, title, body } with `at` on the phone's clock.
// Changes take turns, or an earlier one could put back what an answer has just cancelled.
export function setReminders(reminders) {
	const change = lastChange.then(() => replace(reminders));
	lastChange = change.catch(() => {});
	return change;
}

export function onReminderOpened(listener) {
	const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
	return () => subscription.remove();
}
