// The server's time, as well as this device can tell it.
import { createSlice } from "@reduxjs/toolkit";
import { MINUTE } from "../../rules/dates.js";

const slice = createSlice({
	name: "clock",
	initialState: { offset: 0, minute: 0 },
	reducers: {
		clockChanged(state, { payload }) {
			Object.assign(state, payload);
		},
	},
});

export const clockReducer = slice.reducer;
const { clockChanged } = slice.actions;

export function createClock(store) {
	const now = () => Date.now() + store.getState().clock.offset;

	function tick() {
		const minute = Math.floor(now() / MINUTE) * MINUTE;
		if (minute !== store.getState().clock.minute) store.dispatch(clockChanged({ minute }));
	}

	// The server read its clock somewhere between sending and receiving, so an offset inside that
	// span is left alone, and a slow network cannot bend a right clock.
	function observe({ serverTime, sentAt, receivedAt }) {
		const held = store.getState().clock.offset;
		const offset = Math.min(Math.max(held, serverTime - receivedAt), serverTime - sentAt);
		if (offset === held) return;
		store.dispatch(clockChanged({ offset }));
		tick();
	}

	return { now, tick, observe };
}
