import { createContext, useContext, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useOutlets } from "./outlets.js";

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 7000;

const NotifyContext = createContext(null);
export const ToastsContext = createContext(null);

// Toasts outlive the outlet that shows them: one raised as a sheet closes moves to the page.
function createToasts() {
	const live = new Set();
	let display = null;
	let lastRoutine = null;

	function show(toast) {
		const { message, data, endsAt } = toast;
		const duration = endsAt - Date.now();
		const onClose = () => live.delete(toast);
		if (duration <= 0) onClose();
		else toast.id = display?.show(message, { data, duration, onClose });
	}

	function notify(message, { tone = "green", action } = {}) {
		const isRoutine = tone !== "red";
		const endsAt = Date.now() + (action || !isRoutine ? READ_AND_ACT_MS : GLANCE_MS);
		const toast = { message, data: { tone, action }, endsAt };
		if (isRoutine) {
			// A run of quick edits replaces its own toast instead of covering the screen.
			if (live.delete(lastRoutine)) display?.hide(lastRoutine.id);
			lastRoutine = toast;
		}
		live.add(toast);
		show(toast);
		AccessibilityInfo.announceForAccessibility(message);
	}

	function showIn(container) {
		display = container;
		live.forEach(show);
		return () => {
			if (display === container) display = null;
		};
	}

	return { notify, showIn };
}

export function NotifyProvider({ children }) {
	const [{ notify, showIn }] = useState(createToasts);
	const outlets = useOutlets();
	const toasts = useMemo(() => ({ showIn, ...outlets }), [showIn, outlets]);
	return (
		<NotifyContext value={notify}>
			<ToastsContext value={toasts}>{children}</ToastsContext>
		</NotifyContext>
	);
}

export function useNotify() {
	return useContext(NotifyContext);
}
