import { StyleSheet, View } from "react-native";
import { ErrorState } from "../../components/ErrorState.js";
import { Placeholder } from "../../components/Placeholder.js";
import { space } from "../../theme/index.js";
import { ChatPanel } from "./ChatPanel.js";

// `link` is what useLinkedThread gives.
export function LinkedThread({ link: { thread, loading, error, retry }, messageId }) {
	if (thread) return <ChatPanel thread={thread} messageId={messageId} />;
	return (
		<View style={styles.missing}>
			{loading ? (
				<Placeholder />
			) : (
				<ErrorState
					title="This chat can't be opened"
					error={error ?? "There is no such thread."}
					onRetry={retry}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ missing: { padding: space.lg } });
