import { useNavigation } from "@react-navigation/native";
import { AbsentPage } from "../../components/AbsentPage.js";

export function MissingEmployee() {
	const navigation = useNavigation();
	const empty = {
		icon: "person-outline",
		text: "The link may be from another station.",
		action: { label: "Open HR", onPress: () => navigation.navigate("HR") },
	};
	return <AbsentPage title="Employee" noun="employee" empty={empty} />;
}
