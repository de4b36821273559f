import { memo, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toasts from "react-native-toast-notifications";
import { ToastsContext } from "../context/NotifyContext.js";
import { useIsTopOutlet } from "../context/outlets.js";
import { space } from "../theme/index.js";
import { ToastBody } from "./ToastBody.js";

const renderToast = ({ message, data, onHide }) => (
	<ToastBody message={message} {...data} onHide={onHide} />
);

export const ToastOutlet = memo(function ToastOutlet() {
	const { showIn, ...outlets } = useContext(ToastsContext);
	const insets = useSafeAreaInsets();
	if (!useIsTopOutlet(outlets)) return null;
	return (
		<Toasts
			ref={showIn}
			placement="top"
			offsetTop={insets.top + space.sm}
			animationDuration={150}
			renderToast={renderToast}
		/>
	);
});
