import { createStore, del, get, keys, set } from "idb-keyval";

const shelf = createStore("stationOps.waitingPhotos", "photos");
const objectUrls = new Map();

async function readPhoto(id) {
	const bytes = await get(id, shelf);
	return bytes ? new File([bytes], `${id}.jpg`, { type: "image/jpeg" }) : null;
}

export const photoShelf = {
	async keep(id, uri) {
		const response = await fetch(uri);
		// Bytes rather than a Blob, which Safari's private mode refuses to store.
		await set(id, await response.arrayBuffer(), shelf);
	},

	async uri(id) {
		const photo = await readPhoto(id);
		if (!photo) return null;
		if (!objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(photo));
		return objectUrls.get(id);
	},

	formPart: readPhoto,

	async discard(id) {
		await del(id, shelf);
		URL.revokeObjectURL(objectUrls.get(id));
		objectUrls.delete(id);
	},

	ids: () => keys(shelf),
};
