import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../components/EmptyState.js";
import { space } from "../theme/index.js";
import { isWeb } from "../utils/platform.js";

export class CrashBoundary extends Component {
	state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	// A browser may be asking for a file that a newer release has replaced; only a reload helps.
	retry = () => (isWeb ? window.location.reload() : this.setState({ crashed: false }));

	render() {
		if (!this.state.crashed) return this.props.children;
		if (this.props.silent) return null;
		return (
			<View role="alert" style={styles.page}>
				<EmptyState
					icon="warning-outline"
					tone="red"
					title="This screen could not be shown"
					text="Changes that you saved are safe on this device. Check your connection, then try again."
					action={{ label: "Try again", onPress: this.retry }}
				/>
			</View>
		);
	}
}

const styles = StyleSheet.create({
	page: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
});
