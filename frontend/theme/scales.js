export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { tile: 10, field: 14, button: 16, card: 20, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 44;

export const pageWidths = { narrow: 640, regular: 1040, full: "100%" };

export const motion = {
	pressedScale: 0.96,
	rise: { near: 12, far: 160 },
	riseMs: 160,
	faintest: 0.4,
	pulseMs: 700,
};

export const type = {
	display: { fontSize: 34, lineHeight: 40, fontWeight: "800", letterSpacing: -0.8 },
	title: { fontSize: 26, lineHeight: 32, fontWeight: "800", letterSpacing: -0.5 },
	figure: {
		fontSize: 22,
		lineHeight: 28,
		fontWeight: "800",
		letterSpacing: -0.5,
		fontVariant: ["tabular-nums"],
	},
	heading: { fontSize: 17, lineHeight: 23, fontWeight: "700" },
	strong: { fontSize: 15, lineHeight: 21, fontWeight: "700" },
	body: { fontSize: 15, lineHeight: 21 },
	caption: { fontSize: 13, lineHeight: 18 },
	small: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
	label: {
		fontSize: 11,
		lineHeight: 16,
		fontWeight: "700",
		letterSpacing: 0.8,
		textTransform: "uppercase",
	},
};
