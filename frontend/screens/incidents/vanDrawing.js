// A van from above, facing left, for the screen and for print. Its right side is at the top.
export const DRAWING = { width: 320, height: 168 };

const tyre = (x, y) => `M${x + 4} ${y}h30q4 0 4 4v8h-38v-8q0-4 4-4z`;

const SHAPES = [
	{ part: "dark", d: [tyre(52, 19), tyre(222, 19)].join("") },
	{ part: "dark", d: "M52 137h38v8q0 4-4 4h-30q-4 0-4-4zM222 137h38v8q0 4-4 4h-30q-4 0-4-4z" },
	{ part: "dark", d: "M100 28l3-15h7l-2 15zM100 140l3 15h7l-2-15z" },
	{ part: "body", d: "M56 27H298q10 0 10 10V131q0 10-10 10H56C24 141 12 126 12 84S24 27 56 27z" },
	{ part: "glass", d: "M76 40L110 48q-7 36 0 72L76 128q-16-44 0-88z" },
	{ part: "glass", d: "M88 32h52v9h-26zM88 136h52v-9h-26z" },
	{ part: "glass", d: "M22 52q5-13 18-17l2 6q-10 4-14 13zM22 116q5 13 18 17l2-6q-10-4-14-13z" },
	{ part: "line", d: "M110 48H298V120H110M160 62H284M160 106H284M298 84h10M146 27v21M146 120v21" },
];

export function shapesIn(colors) {
	const fills = { dark: colors.outline, body: colors.inset, glass: colors.tones.blue.edge };
	return SHAPES.map(({ part, d }) => ({ d, fill: fills[part] ?? "none", stroke: colors.outline }));
}

const zone = (x, y, width, height = 56) => ({ x, y, width, height });

// Each is at least 44 points on the narrowest phone.
export const ZONES = {
	front: zone(0, 0, 56, 168),
	rightFront: zone(56, 0, 69),
	rightSide: zone(125, 0, 70),
	rightRear: zone(195, 0, 69),
	windscreen: zone(56, 56, 69),
	roof: zone(125, 56, 139),
	leftFront: zone(56, 112, 69),
	leftSide: zone(125, 112, 70),
	leftRear: zone(195, 112, 69),
	rear: zone(264, 0, 56, 168),
};
