import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII } from "@/theme/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

interface TagBadgeProps {
	name: string;
	size?: "small" | "large";
	isHighlighted?: boolean;
	hasRemoveIcon?: boolean;
}

export function TagBadge({
	name,
	size = "small",
	isHighlighted,
	hasRemoveIcon,
}: TagBadgeProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={[styles.badge, styles[size], isHighlighted && styles.highlighted]}>
			<Text
				variant={size === "small" ? "mono" : "monoLarge"}
				color={isHighlighted ? "textPrimary" : "textSecondary"}
				numberOfLines={1}
				style={styles.name}
			>
				{`#${name}`}
			</Text>
			{hasRemoveIcon && <Icon icon={X} size={14} color="textSecondary" />}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	badge: {
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 5,
		borderRadius: RADII.tag,
		backgroundColor: colors.surfaceSecondary,
	},
	small: { paddingHorizontal: 7, paddingVertical: 3 },
	large: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADII.tile },
	highlighted: { backgroundColor: colors.searchHighlight },
	name: { flexShrink: 1 },
}));
