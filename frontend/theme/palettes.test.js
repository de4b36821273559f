import { palettes } from "./palettes.js";

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function paint(...layers) {
	return layers
		.map(channels)
		.reduce((under, [r, g, b, alpha = 1]) =>
			[r, g, b].map((value, index) => value * alpha + under[index] * (1 - alpha)),
		);
}

function luminance(rgb) {
	const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
	return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ...ground) {
	const [darker, lighter] = [paint(ink), paint(...ground)].map(luminance).sort((a, b) => a - b);
	return (lighter + 0.05) / (darker + 0.05);
}

test("black on white has a contrast of 21", () => {
	expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.values(palettes))("the $scheme palette", (colors) => {
	describe.each(["page", "card", "inset"])("on the %s", (surface) => {
		test.each(["text", "quiet"])("%s is readable, also under the pointer", (ink) => {
			expect(contrast(colors[ink], colors[surface])).toBeGreaterThanOrEqual(4.5);
			expect(contrast(colors[ink], colors[surface], colors.wash)).toBeGreaterThanOrEqual(4.5);
		});

		test.each(Object.entries(colors.tones))("%s is readable, also on its tint", (_, tone) => {
			expect(contrast(tone.ink, colors[surface])).toBeGreaterThanOrEqual(4.5);
			expect(contrast(tone.ink, colors[surface], tone.tint)).toBeGreaterThanOrEqual(4.5);
		});
	});

	test("a filled button's label is readable", () => {
		expect(contrast(colors.onFill, colors.fill)).toBeGreaterThanOrEqual(4.5);
		expect(contrast(colors.onFill, colors.fillHover)).toBeGreaterThanOrEqual(4.5);
	});

	test("a field's outline stands out from its card", () => {
		expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
	});
});
