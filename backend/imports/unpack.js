import { Unzip, UnzipInflate } from "fflate";
import { tooLarge } from "../utils/errors.js";
import { MOST_UNPACKED_MEGABYTES } from "./limits.js";

// Deflate expands about a thousand times at most, so one step cannot overshoot the limit by much.
const STEP = 2048;

function requireWithinLimit(size) {
	if (size > MOST_UNPACKED_MEGABYTES * 1024 * 1024) {
		throw tooLarge(`Unpacked, the workbook is over the limit of ${MOST_UNPACKED_MEGABYTES} MB.`);
	}
}

// A zip's wanted parts, by path. Bytes are also counted as they come out: declared sizes may lie.
export function unpack(bytes, isWanted) {
	const parts = new Map();
	let unpacked = 0;
	const zip = new Unzip((part) => {
		if (!isWanted(part.name)) return;
		requireWithinLimit(part.originalSize);
		const chunks = [];
		part.ondata = (error, chunk, isLast) => {
			if (error) throw error;
			unpacked += chunk.length;
			requireWithinLimit(unpacked);
			chunks.push(chunk);
			if (isLast) parts.set(part.name, Buffer.concat(chunks.splice(0)).toString());
		};
		part.start();
	});
	zip.register(UnzipInflate);
	for (let at = 0; at < bytes.length; at += STEP) {
		zip.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
	}
	return parts;
}
