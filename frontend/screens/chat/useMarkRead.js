import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";
import { useLocalValue } from "../../store/hooks.js";
import { MARKERS_KEY, withMarker } from "./unread.js";

// Moves a thread's read marker up to `sentAt` while the thread is in front of the user.
export function useMarkRead(threadId, sentAt) {
	const [markers, setMarkers] = useLocalValue(MARKERS_KEY);
	const isBehind = Boolean(sentAt) && sentAt > (markers?.[threadId] ?? "");

	const markWhileShown = useCallback(() => {
		if (!isBehind) return undefined;
		const mark = (appState) => {
			if (appState !== "background") setMarkers(withMarker(markers, threadId, sentAt));
		};
		mark(AppState.currentState);
		const subscription = AppState.addEventListener("change", mark);
		return () => subscription.remove();
	}, [isBehind, markers, setMarkers, threadId, sentAt]);
	useFocusEffect(markWhileShown);
}
