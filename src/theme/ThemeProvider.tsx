import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useAdapters, useSettings } from "@/stores/appContext";
import { ColorSchemeContext } from "./themeContext";

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
	const { systemSettings } = useAdapters();
	const appearance = useSettings((settings) => settings.appearance);
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

	useEffect(() => systemSettings.setAppearance(appearance), [systemSettings, appearance]);

	return (
		<ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>
			{children}
		</ColorSchemeContext>
	);
}
