import { useEffect, useRef, useState } from "react";
import { usePhotoPicker } from "../../components/photos/usePhotoPicker.js";
import { photoShelf } from "../../services/device/photoShelf";

// The one photo of the message being written. It leaves the shelf when it is replaced, removed or
// left behind, unless it was handed over to the outbox.
export function useAttachment() {
	const { pick, busy, notice } = usePhotoPicker();
	const [photoId, setPhotoId] = useState();
	const handedOver = useRef(null);

	useEffect(
		() => () => {
			if (photoId && photoId !== handedOver.current) photoShelf.discard(photoId).catch(() => {});
		},
		[photoId],
	);

	return {
		photoId,
		busy,
		notice,
		async attach(source) {
			const [photo] = await pick(source);
			if (photo) setPhotoId(photo.id);
		},
		remove: () => setPhotoId(undefined),
		handOver() {
			handedOver.current = photoId;
			setPhotoId(undefined);
		},
	};
}
