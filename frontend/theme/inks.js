import { inkOf, themedStyles } from "./index.js";

// One ready style per tone, for the colour of words and icons.
export const useInks = themedStyles((colors) =>
	Object.fromEntries(
		["text", "quiet", "onFill", ...Object.keys(colors.tones)].map((tone) => [
			tone,
			{ color: inkOf(colors, tone) },
		]),
	),
);
