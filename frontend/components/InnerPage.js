import { HeaderHeightContext } from "@react-navigation/elements";
import { useNavigation } from "@react-navigation/native";
import { useContext, useLayoutEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme/index.js";
import { SyncSpinner } from "./ConnectionStatus.js";
import { Row } from "./Layout.js";
import { PageBody } from "./PageBody.js";

export function InnerPage({ title, action, width = "narrow", ...rest }) {
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const headerHeight = useContext(HeaderHeightContext);

	useLayoutEffect(() => {
		navigation.setOptions({
			...(title && { title }),
			headerRight: () => (
				<Row>
					<SyncSpinner />
					{action}
				</Row>
			),
		});
	}, [navigation, title, action]);

	return (
		<PageBody
			width={width}
			keyboardOffset={headerHeight}
			style={{ paddingTop: space.sm, paddingBottom: insets.bottom }}
			{...rest}
		/>
	);
}
