import { createSlice } from "@reduxjs/toolkit";
import { signedOut, snapshotArrived } from "./actions.js";

const initialState = { live: false, syncing: false, slow: false, error: null, snapshots: 0 };

const slice = createSlice({
	name: "connection",
	initialState,
	reducers: {
		connectionChanged(state, { payload }) {
			Object.assign(state, payload);
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(signedOut, () => initialState)
			.addCase(snapshotArrived, (state) => {
				state.snapshots += 1;
			}),
});

export const connectionReducer = slice.reducer;
export const { connectionChanged } = slice.actions;
