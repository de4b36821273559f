import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "../theme/index.js";
import { scrollerProps } from "../utils/platform.js";
import { BrandMark } from "./BrandMark.js";
import { Column } from "./Layout.js";
import { Txt } from "./Txt.js";

export function EntryPage({ title, caption, children }) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.page}>
			<ScrollView
				{...scrollerProps}
				contentContainerStyle={[
					styles.content,
					{ paddingTop: insets.top + space.xxl, paddingBottom: insets.bottom + space.xxl },
				]}
			>
				<Column gap="sm" style={styles.header}>
					<BrandMark />
					<Txt variant="title" level={1} center>
						{title}
					</Txt>
					{Boolean(caption) && (
						<Txt tone="quiet" center>
							{caption}
						</Txt>
					)}
				</Column>
				{children}
			</ScrollView>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles((colors) => ({
	page: { flex: 1, backgroundColor: colors.page },
	content: {
		flexGrow: 1,
		justifyContent: "center",
		alignSelf: "center",
		width: "100%",
		maxWidth: 460,
		gap: space.lg,
		paddingHorizontal: space.lg,
	},
	header: { alignItems: "center", marginBottom: space.sm },
}));
