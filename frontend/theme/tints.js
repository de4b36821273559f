import { themedStyles } from "./index.js";

// One ready style per tone: its tint as the ground and its edge as the border's colour.
export const useTints = themedStyles((colors) =>
	Object.fromEntries(
		Object.entries(colors.tones).map(([tone, { tint, edge }]) => [
			tone,
			{ backgroundColor: tint, borderColor: edge },
		]),
	),
);
