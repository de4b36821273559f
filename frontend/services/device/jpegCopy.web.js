// In a browser expo-image-manipulator resamples in JavaScript, encodes a full-size PNG at each
// step and turns transparent areas black, so this draws on a canvas itself.
export async function withJpegCopy(uri, { sizeFor, quality }, receive) {
	const image = Object.assign(new Image(), { src: uri });
	await image.decode().finally(() => URL.revokeObjectURL(uri));

	const { width, height } = sizeFor({ width: image.naturalWidth, height: image.naturalHeight });
	const canvas = Object.assign(document.createElement("canvas"), { width, height });
	const context = canvas.getContext("2d");
	context.fillStyle = "white";
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = "high";
	context.drawImage(image, 0, 0, width, height);

	const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
	const copyUri = URL.createObjectURL(jpeg);
	await receive(copyUri).finally(() => URL.revokeObjectURL(copyUri));
}
