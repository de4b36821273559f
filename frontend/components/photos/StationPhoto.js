import { Image } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { photoShelf } from "../../services/device/photoShelf";
import { useClient, useConnection } from "../../store/hooks.js";
import { Icon } from "../Icon.js";

function useShelvedUri(photoId) {
	const [found, setFound] = useState({});
	useEffect(() => {
		if (!photoId) return undefined;
		let isCurrent = true;
		const settle = (uri) => isCurrent && setFound({ photoId, uri });
		photoShelf.uri(photoId).then(settle, () => settle(null));
		return () => {
			isCurrent = false;
		};
	}, [photoId]);
	return found.photoId === photoId ? found.uri : undefined;
}

// `url` is one of our server's photos; `photoId` is one that still waits on this device.
// Give it a size through `style`. `thumb` fetches the small copy and fills the box with it.
export function StationPhoto({ url, photoId, thumb, label = "Photo", style }) {
	const client = useClient();
	const { live } = useConnection();
	const uri = useShelvedUri(url ? undefined : photoId);
	const source = useMemo(
		() => (url ? client.photoSource(thumb ? `${url}?size=thumb` : url) : uri && { uri }),
		[client, url, thumb, uri],
	);
	const [loaded, setLoaded] = useState(null);
	const isLoaded = Boolean(source) && loaded === source;

	return (
		<View style={[styles.frame, style]}>
			{!isLoaded && <Icon name={live || !url ? "image-outline" : "cloud-offline-outline"} />}
			{source && <Picture {...{ source, thumb, label, live, isLoaded }} onLoad={setLoaded} />}
		</View>
	);
}

// One that could not be fetched starts afresh when the connection returns.
function Picture({ source, thumb, label, live, isLoaded, onLoad }) {
	const [tried, setTried] = useState({ live, count: 0 });
	if (tried.live !== live) setTried({ live, count: tried.count + Number(live && !isLoaded) });
	return (
		<Image
			key={tried.count}
			source={source}
			accessibilityLabel={label}
			contentFit={thumb ? "cover" : "contain"}
			// The disk cache would outlive a sign-out.
			cachePolicy="memory"
			onLoad={() => onLoad(source)}
			style={StyleSheet.absoluteFill}
		/>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
