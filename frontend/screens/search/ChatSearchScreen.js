import { InnerPage } from "../../components/InnerPage.js";
import { SearchPanel } from "./SearchPanel.js";

export const ChatSearchScreen = () => (
	<InnerPage width="regular">
		<SearchPanel />
	</InnerPage>
);
