import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmOutlet } from "../components/ConfirmOutlet.js";
import { AppearanceProvider } from "./AppearanceContext.js";
import { ConfirmProvider } from "./ConfirmContext.js";
import { NotifyProvider } from "./NotifyContext.js";

export function KitProviders({ initialMetrics, children }) {
	return (
		<SafeAreaProvider initialMetrics={initialMetrics}>
			<AppearanceProvider>
				<ConfirmProvider>
					<ConfirmOutlet />
					<NotifyProvider>{children}</NotifyProvider>
				</ConfirmProvider>
			</AppearanceProvider>
		</SafeAreaProvider>
	);
}
