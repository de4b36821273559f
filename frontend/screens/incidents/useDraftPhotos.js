import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { photoShelf } from "../../services/device/photoShelf";

const discard = (photoId) => photoShelf.discard(photoId).catch(() => {});

// The form's `photos`. Those that were never handed to the outbox leave the device with the form.
export function useDraftPhotos(form, wasSaved) {
	const photos = useWatch({ control: form.control, name: "photos" });
	const shelved = useRef([]);
	const set = (next) => form.setValue("photos", next, { shouldDirty: true });

	useEffect(() => {
		const [ids, saved] = [shelved.current, wasSaved];
		return () => {
			if (!saved.current) ids.forEach(discard);
		};
	}, [wasSaved]);

	return {
		photos,
		add(added) {
			shelved.current.push(...added.map(({ photoId }) => photoId));
			set([...form.getValues("photos"), ...added]);
		},
		remove(photo) {
			set(photos.filter((each) => each !== photo));
			if (photo.photoId) discard(photo.photoId);
		},
	};
}
