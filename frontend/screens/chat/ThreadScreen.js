import { InnerPage } from "../../components/InnerPage.js";
import { LinkedThread } from "./LinkedThread.js";
import { useChatNames } from "./useChatNames.js";
import { useLinkedThread } from "./useLinkedThread.js";

export function ThreadScreen({ route: { params } }) {
	const link = useLinkedThread(params);
	const { describe } = useChatNames();
	return (
		<InnerPage scroll={false} width="regular" title={link.thread && describe(link.thread).title}>
			<LinkedThread link={link} messageId={params.messageId} />
		</InnerPage>
	);
}
