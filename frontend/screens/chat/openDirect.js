import { threadIdOf } from "../../../rules/ids.js";

export const directThread = (viewer, userId) => ({
	kind: "direct",
	memberIds: [...new Set([viewer.id, userId])].sort(),
});

// A thread exists only once someone writes in it, so its link says what it would be.
export const directParams = (viewer, userId) => ({
	threadId: threadIdOf(viewer.orgId, directThread(viewer, userId)),
	to: userId,
});

export const openDirect = (navigation, viewer, userId) =>
	navigation.navigate("Thread", directParams(viewer, userId));
