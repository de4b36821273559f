import { useState } from "react";
import { RefreshControl } from "react-native";
import { useClient } from "../store/hooks.js";
import { usePalette } from "../theme/index.js";
import { isWeb } from "../utils/platform.js";

export function usePullToRefresh(onRefresh) {
	const client = useClient();
	const colors = usePalette();
	const [refreshing, setRefreshing] = useState(false);

	async function refresh() {
		setRefreshing(true);
		// The page's connection banner reports a failure.
		await Promise.allSettled([client.refresh(), onRefresh?.()]);
		setRefreshing(false);
	}

	if (isWeb) return undefined;
	return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.quiet} />;
}
