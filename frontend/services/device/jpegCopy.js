import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// Lends `receive` an upright, resized JPEG of a picture, then removes it.
export async function withJpegCopy(uri, { sizeFor, quality }, receive) {
	const context = ImageManipulator.manipulate(uri);
	const held = [context];
	try {
		// Loading turns the picture upright, so only now are its width and height certain.
		const upright = await context.renderAsync();
		held.push(upright);
		const resized = await context.resize(sizeFor(upright)).renderAsync();
		held.push(resized);
		const copy = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
		await receive(copy.uri).finally(() => new File(copy.uri).delete());
	} finally {
		held.forEach((nativeObject) => nativeObject.release());
	}
}
