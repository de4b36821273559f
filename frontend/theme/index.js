import { weakMapMemoize } from "@reduxjs/toolkit";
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

// For a style that depends on a number with few values. The web works an inline style out again
// on every render, and one from a style sheet only once.
export const measuredStyle = (describe) =>
	weakMapMemoize((measure) => StyleSheet.create({ style: describe(measure) }).style);

const roomStyle = measuredStyle((flexBasis) => ({ flexGrow: 1, flexShrink: 1, flexBasis }));

// Style for words that take the rest of a wrapping row. What stands beside them drops below
// when they would get less than `width`, which grows with the reader's text size.
export function useRoomFor(width) {
	return roomStyle(width * useWindowDimensions().fontScale);
}

// Whether a row has room for columns: from a tablet's width beside any sidebar, unless the text is large.
export function useIsRoomy() {
	const { width, fontScale } = useWindowDimensions();
	return width - (width >= WIDE_FROM ? SIDEBAR_WIDTH : 0) >= ROOMY_FROM * fontScale;
}

export function useIsWide() {
	return useWindowDimensions().width >= WIDE_FROM;
}
