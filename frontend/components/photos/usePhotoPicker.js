import { useState } from "react";
import { openDeviceSettings, pickPhotos } from "../../services/device/photoPicker.js";
import { plural } from "../../utils/words.js";
import { Notice } from "../Notice.js";

const DENIED = {
	tone: "amber",
	title: "The camera is turned off for this app",
	text: "Allow it in your device's settings, or choose a photo from your library.",
	action: openDeviceSettings && { label: "Open settings", onPress: openDeviceSettings },
};

// `pick(source, limit)` takes "camera" or "library" and gives [{ id, uri }], each a JPEG on the
// photo shelf, or [] when there is none. Render `notice`, which explains whatever went wrong.
export function usePhotoPicker() {
	const [busy, setBusy] = useState(false);
	const [problem, setProblem] = useState(null);

	async function pick(source, limit = 1) {
		setProblem(null);
		setBusy(true);
		try {
			const { photos, denied, leftOut } = await pickPhotos({ source, limit });
			if (denied) setProblem(DENIED);
			if (leftOut > 0) {
				const text = `There was room for ${plural(limit, "photo")}; ${leftOut} left out.`;
				setProblem({ tone: "amber", text });
			}
			return photos;
		} catch (error) {
			setProblem({ tone: "red", text: error.message });
			return [];
		} finally {
			setBusy(false);
		}
	}

	return { pick, busy, notice: problem && <Notice {...problem} /> };
}
