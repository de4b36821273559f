import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../components/Button.js";
import { PhotoViewer } from "../../components/photos/PhotoViewer.js";
import { StationPhoto } from "../../components/photos/StationPhoto.js";
import { Touchable } from "../../components/Touchable";
import { useAbilities } from "../../store/hooks.js";
import { radius, themedStyles } from "../../theme/index.js";

export function MessagePhoto({ message: { photoUrl, photoId }, label }) {
	const styles = useStyles();
	const navigation = useNavigation();
	const can = useAbilities();
	const [isOpen, setIsOpen] = useState(false);
	const photo = photoUrl ? { url: photoUrl } : { photoId };

	function logIncident() {
		setIsOpen(false);
		navigation.navigate("IncidentForm", { photoUrl });
	}

	const action = photoUrl && can("incidents.edit") && (
		<Button
			small
			variant="quiet"
			icon="warning-outline"
			label="Log incident"
			onPress={logIncident}
		/>
	);
	return (
		<>
			<Touchable label={`Open: ${label}`} style={styles.frame} onPress={() => setIsOpen(true)}>
				<StationPhoto thumb {...photo} label={label} style={styles.photo} />
			</Touchable>
			{action}
			{isOpen && (
				<PhotoViewer
					photos={[photo]}
					renderAction={() => action}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	frame: { borderRadius: radius.button, outlineOffset: 2 },
	photo: {
		width: 220,
		height: 165,
		borderRadius: radius.button,
		backgroundColor: colors.tones.neutral.tint,
	},
}));
