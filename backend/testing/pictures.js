import sharp from "sharp";

const block = (width, height, background) =>
	sharp({ create: { width, height, channels: 3, background } });

// Blue, with a red top left quarter to tell which way up it is. Chain .jpeg() or .png() on it.
export async function picture(width = 60, height = 40) {
	const input = await block(width / 2, height / 2, "red")
		.png()
		.toBuffer();
	return sharp(
		await block(width, height, "blue")
			.composite([{ input, left: 0, top: 0 }])
			.png()
			.toBuffer(),
	);
}

export const jpeg = async (...size) => (await picture(...size)).jpeg().toBuffer();

// How a camera stores an upright scene under each EXIF orientation: [mirror first, then turn].
const STORED_AS = {
	1: [false, 0],
	2: [true, 0],
	3: [false, 180],
	4: [true, 180],
	5: [true, 270],
	6: [false, 270],
	7: [true, 90],
	8: [false, 90],
};

export const ORIENTATIONS = Object.keys(STORED_AS).map(Number);

// A camera's JPEG of picture(), with an orientation and a location in its EXIF.
export async function cameraJpeg(orientation, ...size) {
	const [mirrored, angle] = STORED_AS[orientation];
	const flopped = await (await picture(...size)).flop(mirrored).toBuffer();
	return sharp(await sharp(flopped).rotate(angle).toBuffer())
		.withMetadata({ orientation })
		.withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 42/1 46/1" } })
		.jpeg()
		.toBuffer();
}

// What a picture shows, ignoring any EXIF: its size, and which of its corners are red.
export async function lookAt(bytes) {
	const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
	const { width, height, channels } = info;
	const isRed = ([x, y]) => data[(y * width + x) * channels] > 128;
	const corners = {
		topLeft: [2, 2],
		topRight: [width - 3, 2],
		bottomLeft: [2, height - 3],
		bottomRight: [width - 3, height - 3],
	};
	return { width, height, red: Object.keys(corners).filter((name) => isRed(corners[name])) };
}

export const uploadPhoto = async (person) => (await person.upload("/media", await jpeg())).body.url;
