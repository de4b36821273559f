import { useState } from "react";
import { StyleSheet } from "react-native";
import { Segmented } from "../../components/Segmented.js";
import { TopPage } from "../../components/TopPage.js";
import { space } from "../../theme/index.js";
import { CoachingList } from "./CoachingList.js";
import { SentList } from "./SentList.js";

const VIEWS = [
	{ value: "coach", label: "Below Gold" },
	{ value: "sent", label: "Sent" },
];

export function OutreachScreen() {
	const [view, setView] = useState("coach");
	return (
		<TopPage title="Outreach" width="narrow" scroll={false}>
			<Segmented
				label="Show"
				options={VIEWS}
				value={view}
				onChange={setView}
				style={styles.views}
			/>
			{view === "coach" ? <CoachingList /> : <SentList />}
		</TopPage>
	);
}

const styles = StyleSheet.create({
	views: { marginHorizontal: space.lg, marginVertical: space.sm },
});
