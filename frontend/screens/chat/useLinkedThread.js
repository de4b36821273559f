import { useMemo } from "react";
import { threadIdOf } from "../../../rules/ids.js";
import { date as dateRule, id as idRule } from "../../../rules/schemas/fields.js";
import { useConnection, useRecord, useViewer } from "../../store/hooks.js";
import { useOlder } from "../../store/useOlder.js";
import { directThread } from "./openDirect.js";

// The thread that a screen's params stand for. `to` or `date` describes one with no message yet.
export function useLinkedThread({ threadId, to, date }) {
	const viewer = useViewer();
	const { loaded } = useConnection();
	const stored = useRecord("threads", threadId);
	const described = useMemo(() => {
		if (!viewer || !(to || dateRule().safeParse(date).success)) return null;
		const thread = to ? directThread(viewer, to) : { kind: "rollCall", date };
		return threadIdOf(viewer.orgId, thread) === threadId ? thread : null;
	}, [viewer, threadId, to, date]);

	const thread = stored ?? described;
	const enabled = loaded && !thread && idRule().safeParse(threadId).success;
	const { loading, error, retry } = useOlder("threads", `/threads/${threadId}`, {}, { enabled });
	return { thread, loading: loading || !loaded, error, retry };
}
