import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type ColorScheme, THEMES, type Theme } from "./tokens";

/** The app provides the user's scheme. Capture and Adjust provide "dark" for their subtree. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): Theme {
	return THEMES[use(ColorSchemeContext)];
}

/** Builds one style sheet for each scheme. Call it at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	getStyles: (theme: Theme) => Styles,
): Record<ColorScheme, Styles> {
	return {
		light: StyleSheet.create(getStyles(THEMES.light)),
		dark: StyleSheet.create(getStyles(THEMES.dark)),
	};
}

export function useThemedStyles<Styles>(themedStyles: Record<ColorScheme, Styles>): Styles {
	return themedStyles[use(ColorSchemeContext)];
}
