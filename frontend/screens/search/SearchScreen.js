import { TopPage } from "../../components/TopPage.js";
import { SearchPanel } from "./SearchPanel.js";

export const SearchScreen = () => (
	<TopPage title="Search">
		<SearchPanel />
	</TopPage>
);
