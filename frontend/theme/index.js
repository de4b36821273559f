import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { palettes } from "./palettes.js";

export { inkOf } from "./palettes.js";
export { pageWidths, radius, space, TOUCH_TARGET, type } from "./scales.js";

const WIDE_FROM = 900;
const ROOMY_FROM = 740;

export const SIDEBAR_WIDTH = 248;

export const PaletteContext = createContext(palettes.light);

export function usePalette() {
	return useContext(PaletteContext);
}

// Builds a file's StyleSheet once per palette, so a render costs one context read.
export function themedStyles(describe) {
	const sheets = {};
	return function useStyles() {
		const colors = usePalette();
		sheets[colors.scheme] ??= StyleSheet.create(describe(colors));
		return sheets[colors.scheme];
	};
}

// Style for words that take the rest of a wrapping row. What stands beside them drops below
// when they would get less than `width`, which grows with the reader's text size.
export function useRoomFor(width) {
	return { flexGrow: 1, flexShrink: 1, flexBasis: width * useWindowDimensions().fontScale };
}

// Whether a row has room for columns: from a tablet's width beside any sidebar, unless the text is large.
export function useIsRoomy() {
	const { width, fontScale } = useWindowDimensions();
	return width - (width >= WIDE_FROM ? SIDEBAR_WIDTH : 0) >= ROOMY_FROM * fontScale;
}

export function useIsWide() {
	return useWindowDimensions().width >= WIDE_FROM;
}
