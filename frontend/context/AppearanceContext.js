import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { PaletteContext } from "../theme/index.js";
import { paintSystem } from "../theme/paintSystem";
import { palettes } from "../theme/palettes.js";

const STORAGE_KEY = "appearance";

export const appearanceOptions = [
	{ value: "system", label: "System" },
	{ value: "light", label: "Light" },
	{ value: "dark", label: "Dark" },
];

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
	const [appearance, setAppearance] = useState("system");
	const systemScheme = useColorScheme();
	const colors = palettes[appearance] ?? palettes[systemScheme] ?? palettes.light;

	useEffect(() => {
		AsyncStorage.getItem(STORAGE_KEY).then((stored) => {
			if (stored) setAppearance(stored);
		}, console.warn);
	}, []);

	useEffect(() => {
		paintSystem(appearance, colors);
	}, [appearance, colors]);

	const value = useMemo(
		() => ({
			appearance,
			chooseAppearance(choice) {
				setAppearance(choice);
				AsyncStorage.setItem(STORAGE_KEY, choice).catch(console.warn);
			},
		}),
		[appearance],
	);

	return (
		<AppearanceContext value={value}>
			<PaletteContext value={colors}>{children}</PaletteContext>
		</AppearanceContext>
	);
}

export function useAppearance() {
	return useContext(AppearanceContext);
}
