import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton.js";
import { Segmented } from "../../components/Segmented.js";
import { TopPage } from "../../components/TopPage.js";
import { space } from "../../theme/index.js";
import { ApplicationsTab } from "./ApplicationsTab.js";
import { EmployeesTab } from "./EmployeesTab.js";
import { PostingsTab } from "./PostingsTab.js";

const TABS = [
	{ value: "employees", label: "Employees", Tab: EmployeesTab },
	{ value: "postings", label: "Postings", Tab: PostingsTab },
	{ value: "applications", label: "Applications", Tab: ApplicationsTab },
];

export function HRScreen({ route, navigation }) {
	const params = route.params ?? {};
	const { value, Tab } = TABS.find((tab) => tab.value === params.tab) ?? TABS[0];
	const importButton = (
		<ActionButton
			brief
			icon="cloud-upload-outline"
			label="Import"
			aria-label="Import people"
			onPress={() => navigation.navigate("Import", { kind: "employees" })}
		/>
	);
	return (
		<TopPage title="HR" scroll={false} action={value === "employees" && importButton}>
			<Segmented
				label="Section"
				options={TABS}
				value={value}
				onChange={(tab) => navigation.setParams({ tab })}
				style={styles.tabs}
			/>
			<Tab params={params} navigation={navigation} />
		</TopPage>
	);
}

const styles = StyleSheet.create({
	tabs: { marginHorizontal: space.lg, marginVertical: space.xs },
});
