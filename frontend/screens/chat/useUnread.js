import { createSelector } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { selectRecords, selectTable, selectToday } from "../../store/selectors.js";
import { countUnread, MARKERS_KEY } from "./unread.js";

const selectUnread = createSelector(
	[
		(state) => selectRecords(state, "messages"),
		(state) => selectTable(state, "threads"),
		(state) => state.local.values[MARKERS_KEY],
		(state) => state.session.viewer,
		selectToday,
	],
	(messages, threads, markers, viewer, today) =>
		viewer ? countUnread({ messages, threads, markers, viewer, today }) : {},
);

export const useUnreadByThread = () => useSelector(selectUnread);

// In one thread, or in all of them.
export const useUnreadCount = (threadId) =>
	useSelector((state) => {
		const counts = selectUnread(state);
		if (threadId) return counts[threadId] ?? 0;
		return Object.values(counts).reduce((sum, count) => sum + count, 0);
	});
