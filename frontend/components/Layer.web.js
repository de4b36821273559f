import { useState } from "react";
import { flushSync } from "react-dom";
import { Modal } from "react-native";

// React Native Web mounts a Modal transparent and shows it from an effect, which React renders
// only after the browser has drawn a frame of nothing. An urgent update takes that one along.
export function Layer(props) {
	const [, setIsShown] = useState(false);
	const showNow = () => queueMicrotask(() => flushSync(() => setIsShown(true)));
	return <Modal onShow={showNow} {...props} />;
}
