import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { palettes } from "./palettes.js";

export { inkOf } from "./palettes.js";
export { pageWidths, radius, space, TOUCH_TARGET, type } from "./scales.js";

const WIDE_FROM = 900;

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

export function useIsWide() {
	return useWindowDimensions().width >= WIDE_FROM;
}
