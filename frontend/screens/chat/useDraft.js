import { useLocalValue } from "../../store/hooks.js";

const MOST_DRAFTS = 10;

// What was typed in a thread and not sent yet. It survives leaving the screen and a restart.
export function useDraft(threadId) {
	const [drafts = {}, setDrafts] = useLocalValue("chat.drafts");
	function setDraft(text) {
		const others = Object.entries(drafts).filter(([id]) => id !== threadId);
		const kept = text ? [...others, [threadId, text]] : others;
		setDrafts(Object.fromEntries(kept.slice(-MOST_DRAFTS)));
	}
	return [drafts[threadId] ?? "", setDraft];
}
