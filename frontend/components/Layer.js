import { Modal } from "react-native";

// Covers the whole window for as long as it is mounted. iOS and the web have twins.
export function Layer(props) {
	return <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
