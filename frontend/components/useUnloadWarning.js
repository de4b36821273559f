import { useEffect } from "react";
import { isWeb } from "../utils/platform.js";

// Has a browser ask before the tab is closed or reloaded.
export function useUnloadWarning(active) {
	useEffect(() => {
		if (!isWeb || !active) return undefined;
		const warn = (event) => event.preventDefault();
		window.addEventListener("beforeunload", warn);
		return () => window.removeEventListener("beforeunload", warn);
	}, [active]);
}
