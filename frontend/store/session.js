import { createSlice } from "@reduxjs/toolkit";
import { signedIn, signedOut, snapshotArrived } from "./actions.js";

const slice = createSlice({
	name: "session",
	initialState: { opened: false, server: null, viewer: null, endedByServer: false },
	reducers: {
		opened: (state) => ({ ...state, opened: true }),
		serverChosen: (state, { payload }) => ({ ...state, server: payload }),
	},
	extraReducers: (builder) =>
		builder
			.addCase(signedIn, (state, { payload }) => ({
				...state,
				server: payload.server,
				viewer: payload.user,
				endedByServer: false,
			}))
			.addCase(signedOut, (state, { payload }) => ({
				...state,
				viewer: null,
				endedByServer: payload.byServer,
			}))
			.addCase(snapshotArrived, (state, { payload }) => {
				Object.assign(state.viewer, payload.user);
			}),
});

export const sessionReducer = slice.reducer;
export const { opened, serverChosen } = slice.actions;
