// Redraws the app's icons. Run it after changing the mark, and commit the pictures.
import path from "node:path";
import sharp from "sharp";
import { FRONTEND } from "./lib/run.js";

const BLUE = "#1A6BFF";

// A van on a 100-unit square. The window, the tick and the wheel arches are cut out of the body.
const VAN = `
	<mask id="cuts">
		<rect width="100" height="100" fill="#fff"/>
		<path d="M65 30h5.5a3 3 0 0 1 2.5 1.4L82 46H65z"/>
		<path d="M21 44l9 9 17-18" fill="none" stroke="#000" stroke-width="6.5"
			stroke-linecap="round" stroke-linejoin="round"/>
		<circle cx="27" cy="72" r="12.5"/><circle cx="74" cy="72" r="12.5"/>
	</mask>
	<g fill="#fff">
		<path mask="url(#cuts)"
			d="M12 22h58a10 10 0 0 1 8.4 4.6L91 46q5 2.5 5 9v11a6 6 0 0 1-6 6H10a6 6 0 0 1-6-6V30a8 8 0 0 1 8-8z"/>
		<circle cx="27" cy="72" r="8.5"/><circle cx="74" cy="72" r="8.5"/>
	</g>`;

const ICONS = [
	{ file: "assets/icon.png", size: 1024, scale: 0.7, ground: "square" },
	{ file: "assets/adaptive-icon.png", size: 1024, scale: 0.48 },
	{ file: "assets/notification-icon.png", size: 96, scale: 0.95 },
	{ file: "assets/favicon.png", size: 48, scale: 0.82, ground: "rounded" },
	{ file: "public/icons/touch-180.png", size: 180, scale: 0.7, ground: "square" },
	{ file: "public/icons/app-192.png", size: 192, scale: 0.7, ground: "rounded" },
	{ file: "public/icons/app-512.png", size: 512, scale: 0.7, ground: "rounded" },
	{ file: "public/icons/maskable-512.png", size: 512, scale: 0.6, ground: "square" },
];

for (const { file, size, scale, ground } of ICONS) {
	const inset = 50 * (1 - scale);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
		${ground ? `<rect width="100" height="100" rx="${ground === "rounded" ? 22 : 0}" fill="${BLUE}"/>` : ""}
		<g transform="translate(${inset} ${inset}) scale(${scale})">${VAN}</g>
	</svg>`;
	await sharp(Buffer.from(svg)).png({ palette: true }).toFile(path.join(FRONTEND, file));
}
