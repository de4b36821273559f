// The package's front door needs a canvas or Node's file system. Its core needs neither.
import { create } from "qrcode/lib/core/qrcode.js";
import { palettes } from "../../theme/palettes.js";

const QUIET_ZONE = 4;

// Scanners want dark on light, whatever the theme.
export const QR_COLORS = { ink: palettes.light.text, paper: palettes.light.card };

// An SVG viewBox and a path to stroke, one unit wide.
export function qrShape(text) {
	const { size, data } = create(text).modules;
	let path = "";
	for (let row = 0; row < size; row += 1) {
		const cells = data.subarray(row * size, (row + 1) * size).join("");
		for (const run of cells.matchAll(/1+/g)) {
			path += `M${QUIET_ZONE + run.index} ${QUIET_ZONE + row + 0.5}h${run[0].length}`;
		}
	}
	const side = size + 2 * QUIET_ZONE;
	return { viewBox: `0 0 ${side} ${side}`, path };
}
