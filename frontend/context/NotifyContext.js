import { createContext, useCallback, useContext, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toasts from "react-native-toast-notifications";
import { ToastBody } from "../components/ToastBody.js";
import { space } from "../theme/index.js";

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 7000;

const NotifyContext = createContext(null);

const renderToast = ({ message, data, onHide }) => (
	<ToastBody message={message} {...data} onHide={onHide} />
);

export function NotifyProvider({ children }) {
	const toasts = useRef(null);
	const lastRoutine = useRef(null);
	const insets = useSafeAreaInsets();

	const notify = useCallback((message, { tone = "green", action } = {}) => {
		const isRoutine = tone !== "red";
		// A run of quick edits replaces its own toast instead of covering the screen.
		if (isRoutine) toasts.current?.hide(lastRoutine.current);
		const id = toasts.current?.show(message, {
			data: { tone, action },
			duration: action || !isRoutine ? READ_AND_ACT_MS : GLANCE_MS,
		});
		if (isRoutine) lastRoutine.current = id;
		AccessibilityInfo.announceForAccessibility(message);
	}, []);

	return (
		<NotifyContext value={notify}>
			{children}
			<Toasts
				ref={toasts}
				placement="top"
				offsetTop={insets.top + space.sm}
				animationDuration={150}
				renderToast={renderToast}
			/>
		</NotifyContext>
	);
}

export function useNotify() {
	return useContext(NotifyContext);
}
