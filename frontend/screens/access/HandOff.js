import { useState } from "react";
import { Notice } from "../../components/Notice.js";

// Copying, sharing or printing from inside a sheet, where a toast would lie beneath it.
// `attempt(work, done)` shows `done`, or what went wrong, in `notice`, and gives whether it worked.
export function useHandOff() {
	const [outcome, setOutcome] = useState(null);

	async function attempt(work, done) {
		try {
			const how = await work();
			const text = how === "copied" ? "Message copied. Paste it into a text or an email." : done;
			setOutcome(text ? { tone: "green", text } : null);
			return how !== "cancelled";
		} catch ({ message }) {
			setOutcome({ tone: "red", text: message });
			return false;
		}
	}

	return { attempt, notice: outcome && <Notice {...outcome} /> };
}

export function LocalOnlyNotice() {
	return (
		<Notice
			tone="amber"
			text="Links and QR codes open on this computer only, until the server has a public https address (PUBLIC_URL)."
		/>
	);
}
