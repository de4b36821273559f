import { Modal } from "react-native";

// Covers the whole window for as long as it is mounted. iOS has a twin.
export function Layer(props) {
	return <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
