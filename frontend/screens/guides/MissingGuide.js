import { EmptyState } from "../../components/EmptyState.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Placeholder } from "../../components/Placeholder.js";
import { useConnection } from "../../store/hooks.js";

export function MissingGuide() {
	const { loaded, live } = useConnection();
	const text = live
		? "It has been deleted."
		: "It is not saved on this device. Connect to read it.";
	return (
		<InnerPage>
			{loaded ? (
				<EmptyState icon="book-outline" title="No such guide" text={text} />
			) : (
				<Placeholder />
			)}
		</InnerPage>
	);
}
