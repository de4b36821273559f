import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { useNotify } from "../../context/NotifyContext.js";
import { mayRemind, onReminderOpened, setReminders } from "../../services/device/reminders";
import { onWake } from "../../services/device/wake";
import {
	useAbilities,
	useClient,
	useNow,
	useOrganisation,
	useRecordsWhere,
	useViewer,
} from "../../store/hooks.js";
import { planReminders } from "./planReminders.js";
import { useReminderChoice } from "./useReminderChoice.js";

// Reminders go by the phone's clock. Rounding spares setting them again for every small correction.
const wholeSeconds = (state) => Math.round(state.clock.offset / 1000) * 1000;

function Reminders() {
	const client = useClient();
	const navigation = useNavigation();
	const notify = useNotify();
	const { isOn, setAllowed } = useReminderChoice();
	const employeeId = useViewer()?.employeeId;
	const clockOffset = useSelector(wholeSeconds);
	const plan = planReminders({
		shifts: useRecordsWhere("scheduleEntries", "employeeId", employeeId),
		rollCalls: useRecordsWhere("rollCalls", "employeeId", employeeId),
		zone: useOrganisation().timeZone,
		now: useNow(),
	});
	const wanted = JSON.stringify(
		isOn ? plan.map((reminder) => ({ ...reminder, at: reminder.at - clockOffset })) : [],
	);

	useEffect(() => {
		setReminders(JSON.parse(wanted)).catch(() =>
			notify("Your phone could not set the roll call reminders.", { tone: "amber" }),
		);
	}, [wanted, notify]);

	useEffect(() => {
		const readPermission = () => mayRemind().then(setAllowed);
		readPermission();
		return onWake(readPermission);
	}, [setAllowed]);

	useEffect(() => onReminderOpened(() => navigation.navigate("Home")), [navigation]);

	// Closing the app unmounts this too, and that is when the reminders are needed.
	useEffect(() => {
		const { viewer } = client.store.getState().session;
		return () => {
			const { id, role } = client.store.getState().session.viewer ?? {};
			if (id !== viewer.id || role !== viewer.role) setReminders([]).catch(console.warn);
		};
	}, [client]);

	return null;
}

export function Background() {
	return useAbilities()("home.view") ? <Reminders /> : null;
}
