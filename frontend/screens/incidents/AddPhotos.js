import { StyleSheet } from "react-native";
import { MOST_PHOTOS } from "../../../rules/incidents.js";
import { Button } from "../../components/Button.js";
import { Row } from "../../components/Layout.js";
import { Txt } from "../../components/Txt.js";

// `picker` is from usePhotoPicker(). `onAdd` gets a list of { photoId }.
export function AddPhotos({ picker, count, onAdd }) {
	const room = MOST_PHOTOS - count;

	async function add(source) {
		const picked = await picker.pick(source, room);
		onAdd(picked.map(({ id }) => ({ photoId: id })));
	}

	const shared = { small: true, variant: "outlined", busy: picker.busy, style: styles.half };
	return (
		<>
			{picker.notice}
			{room > 0 ? (
				<Row wrap>
					<Button {...shared} icon="camera" label="Take photo" onPress={() => add("camera")} />
					<Button {...shared} icon="images" label="Choose photos" onPress={() => add("library")} />
				</Row>
			) : (
				<Txt variant="caption">
					An incident holds {MOST_PHOTOS} photos. Remove one to add another.
				</Txt>
			)}
		</>
	);
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
