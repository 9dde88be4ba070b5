import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SPACING } from "@/theme/tokens";

export function Card({ style, ...props }: ViewProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return <View {...props} style={[styles.card, style]} />;
}

const themedStyles = createThemedStyles(({ colors }) => ({
	card: {
		padding: SPACING.gutter,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
}));
