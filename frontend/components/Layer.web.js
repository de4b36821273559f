import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { Modal } from "react-native";

export function Layer(props) {
	const dialog = useRef(null);
	const [isShown, setIsShown] = useState(false);

	// React Native Web mounts a Modal transparent and shows it from an effect, which React renders
	// only after the browser has drawn a frame of nothing. An urgent update takes that one along.
	const showNow = () => queueMicrotask(() => flushSync(() => setIsShown(true)));

	// Left to itself, the Modal offers the focus to every node in turn until one takes it.
	useLayoutEffect(() => {
		if (!isShown || dialog.current.contains(document.activeElement)) return;
		dialog.current.querySelector('[tabindex="0"]')?.focus();
	}, [isShown]);

	// The Modal looks for its opener too late, once a text box inside has taken the focus.
	const [opener] = useState(() => document.activeElement);
	useEffect(() => () => opener?.focus(), [opener]);

	return <Modal ref={dialog} onShow={showNow} {...props} />;
}
