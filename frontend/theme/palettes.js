const TINT_ALPHA = "17";
const EDGE_ALPHA = "40";

function withTones(base, inks) {
	const tones = Object.fromEntries(
		Object.entries(inks).map(([tone, ink]) => [
			tone,
			{ ink, tint: ink + TINT_ALPHA, edge: ink + EDGE_ALPHA },
		]),
	);
	return { ...base, fill: "#1A6BFF", fillHover: "#0A58E8", onFill: "#FFFFFF", tones };
}

export const palettes = {
	light: withTones(
		{
			scheme: "light",
			page: "#F0EDE7",
			card: "#FFFFFF",
			inset: "#F7F4EF",
			hairline: "#E2DDD6",
			outline: "#948776",
			text: "#1B1916",
			quiet: "#6B6258",
			wash: "#1B19160A",
			scrim: "#1B191680",
			shadow: "#5C4A3A1A",
		},
		{
			blue: "#0053EC",
			green: "#0A714F",
			amber: "#8E5600",
			red: "#B92920",
			violet: "#7632EC",
			neutral: "#635A51",
		},
	),
	dark: withTones(
		{
			scheme: "dark",
			page: "#060B18",
			card: "#0D1424",
			inset: "#111827",
			hairline: "#FFFFFF12",
			outline: "#536284",
			text: "#FFFFFF",
			quiet: "#8A9AB5",
			wash: "#FFFFFF0D",
			scrim: "#000000B3",
			shadow: "#00000040",
		},
		{
			blue: "#60A5FA",
			green: "#34D399",
			amber: "#F59E0B",
			red: "#F87171",
			violet: "#A78BFA",
			neutral: "#8A9AB5",
		},
	),
};

// A tone's name, "quiet" or "onFill" as a colour for text and icons.
export function inkOf(colors, tone = "text") {
	return colors.tones[tone]?.ink ?? colors[tone];
}
