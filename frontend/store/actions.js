// Actions that more than one slice follows.
import { createAction, prepareAutoBatched } from "@reduxjs/toolkit";

export const signedIn = createAction("session/signedIn");
export const signedOut = createAction("session/signedOut");
export const snapshotArrived = createAction("mirror/snapshotArrived");
// Batched, so that a rush of frames costs a few renders.
export const frameArrived = createAction("mirror/frameArrived", prepareAutoBatched());
export const olderRowsArrived = createAction("mirror/olderRowsArrived");
