import { useState } from "react";
import { readLinkFragment } from "../../../rules/accessLinks.js";
import { useLinkFragment } from "../../navigation/useLinkFragment";

// A phone still reports the link that opened the app when someone signs out hours later.
const finished = new Set();

// The invite or reset link that opened the app, or null, and a function to be done with it.
export function useAccessLink() {
	const fragment = useLinkFragment();
	const [, setLastFinished] = useState(null);

	function finish() {
		finished.add(fragment);
		setLastFinished(fragment);
	}

	return [finished.has(fragment) ? null : readLinkFragment(fragment), finish];
}
