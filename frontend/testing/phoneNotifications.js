// Stands in for expo-notifications. `phone` is what a test sets up and looks at.
export const phone = { granted: false, willGrant: true, scheduled: new Map(), onOpen: null };

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = async () => {};
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const getPermissionsAsync = async () => ({ granted: phone.granted });

export const requestPermissionsAsync = jest.fn(async () => {
	phone.granted = phone.willGrant;
	return getPermissionsAsync();
});

export async function scheduleNotificationAsync(request) {
	phone.scheduled.set(request.identifier, request);
	return request.identifier;
}

export function addNotificationResponseReceivedListener(listener) {
	phone.onOpen = listener;
	return { remove: () => (phone.onOpen = null) };
}
