import { EmptyState } from "./EmptyState.js";

export function ErrorState({ title = "This could not be loaded", error, onRetry }) {
	return (
		<EmptyState
			icon="cloud-offline-outline"
			tone="red"
			title={title}
			text={error?.message ?? "Check your connection, then try again."}
			action={onRetry && { label: "Try again", variant: "outlined", onPress: onRetry }}
		/>
	);
}
