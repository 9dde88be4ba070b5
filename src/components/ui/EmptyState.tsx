import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { BoardIllustration } from "./BoardIllustration";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
	/** Without one, the board illustration is shown. */
	icon?: IconComponent;
	title: string;
	message: string;
}

/** Fills its parent with a picture, a sentence and, as children, the next actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.container}>
			{icon ? (
				<View style={styles.badge}>
					<Icon icon={icon} size={30} strokeWidth={1.5} />
				</View>
			) : (
				<BoardIllustration />
			)}
			<View style={styles.texts}>
				<Text role="heading" variant="heading" style={styles.centered}>
					{title}
				</Text>
				<Text color="textSecondary" style={styles.centered}>
					{message}
				</Text>
			</View>
			{children && <View style={styles.actions}>{children}</View>}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.section,
		padding: SPACING.titleGutter,
	},
	badge: {
		width: 76,
		height: 76,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.sheet - 4,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: shadows.card,
		transform: [{ rotate: "-5deg" }],
	},
	texts: { width: "100%", maxWidth: 320, gap: 6 },
	centered: { textAlign: "center" },
	actions: { width: "100%", maxWidth: 260, gap: 10 },
}));
