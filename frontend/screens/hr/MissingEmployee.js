import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Placeholder } from "../../components/Placeholder.js";
import { useConnection } from "../../store/hooks.js";

export function MissingEmployee() {
	const navigation = useNavigation();
	return (
		<InnerPage title="Employee">
			{useConnection().loaded ? (
				<EmptyState
					icon="person-outline"
					title="There is no such employee"
					text="The link may be from another station."
					action={{ label: "Open HR", onPress: () => navigation.navigate("HR") }}
				/>
			) : (
				<Placeholder />
			)}
		</InnerPage>
	);
}
