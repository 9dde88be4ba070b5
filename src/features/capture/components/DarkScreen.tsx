import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "@/components/ui/Screen";
import { ColorSchemeContext } from "@/theme/themeContext";
import { SPACING } from "@/theme/tokens";

/** A screen that is dark in both themes and does not scroll. */
export function DarkScreen({ style, children }: ComponentProps<typeof Screen>): ReactElement {
	const isFocused = useIsFocused();
	const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
	return (
		<ColorSchemeContext value="dark">
			{isFocused && <StatusBar style="light" />}
			<Screen style={[{ paddingBottom }, style]}>{children}</Screen>
		</ColorSchemeContext>
	);
}
