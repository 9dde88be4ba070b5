import type { PropsWithChildren, ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/themeContext";
import { SIZES, SPACING } from "@/theme/tokens";

interface ScreenProps extends PropsWithChildren {
	style?: StyleProp<ViewStyle>;
}

/** The root of a screen. It clears the top and side insets; content that scrolls clears the bottom. */
export function Screen({ style, children }: ScreenProps): ReactElement {
	const { colors } = useTheme();
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View
			style={[
				screenStyles.root,
				{
					backgroundColor: colors.background,
					paddingTop: top,
					paddingLeft: left,
					paddingRight: right,
				},
				style,
			]}
		>
			{children}
		</View>
	);
}

export const screenStyles = StyleSheet.create({
	root: { flex: 1 },
	/** Fills a `ScrollView`, which then scrolls only when large text overflows it. */
	scrollContent: { flexGrow: 1 },
	/** A centred column with the standard gutters and section spacing. */
	column: {
		width: "100%",
		maxWidth: SIZES.contentMaxWidth,
		alignSelf: "center",
		gap: SPACING.section,
		paddingHorizontal: SPACING.gutter,
	},
});
