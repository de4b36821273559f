import { File, Paths } from "expo-file-system";
import { photoShelf } from "./photoShelf";

test("a photo outlives the cache until it is discarded", async () => {
	expect(await photoShelf.ids()).toEqual([]);
	const original = new File(Paths.cache, "camera.jpg");
	original.create();
	original.write("pixels");
	await photoShelf.keep("a1", original.uri);
	original.delete();

	const uri = await photoShelf.uri("a1");
	expect(uri).toContain(Paths.document.uri);
	expect(await new File(uri).text()).toBe("pixels");
	expect(await photoShelf.formPart("a1")).toEqual({ uri, name: "a1.jpg", type: "image/jpeg" });
	expect(await photoShelf.ids()).toEqual(["a1"]);

	await photoShelf.discard("a1");
	await photoShelf.discard("a1");
	expect(await photoShelf.formPart("a1")).toBeNull();
	expect(await photoShelf.uri("a1")).toBeNull();
});
