import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { listFiles } from "../lib/files.js";

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|ttf|ico)$/;
const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

// Writes a .br and a .gz beside each file, so the server never compresses the app per request.
export async function writeCompressedTwins(folder, { quick }) {
	const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quick ? 1 : 11 };
	const files = listFiles(folder, ".").filter((file) => COMPRESSIBLE.test(file));
	await Promise.all(
		files.map(async (name) => {
			const file = path.join(folder, name);
			const bytes = await readFile(file);
			await writeFile(`${file}.br`, await brotli(bytes, { params }));
			await writeFile(`${file}.gz`, await gzip(bytes, { level: quick ? 1 : 9 }));
		}),
	);
}
