import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES } from "@/theme/tokens";
import { ColorDot } from "./ColorDot";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
	label: string;
	"aria-label"?: string;
	/** "radio" and "checkbox" expose `isSelected` to screen readers. */
	role?: "button" | "radio" | "checkbox";
	isSelected?: boolean;
	/** Marks a chip that creates something. */
	isDashed?: boolean;
	dotColor?: string;
	icon?: IconComponent;
	trailingIcon?: IconComponent;
	count?: number;
	onPress: () => void;
}

/** Looks 36 pt high inside a 44 pt touch target, so rows of chips need no row gap. */
export function Chip({
	label,
	"aria-label": accessibleLabel,
	role = "button",
	isSelected = false,
	isDashed,
	dotColor,
	icon,
	trailingIcon,
	count,
	onPress,
}: ChipProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const color = isSelected ? "background" : "textPrimary";
	return (
		<Touchable
			role={role}
			aria-label={accessibleLabel}
			aria-checked={role === "button" ? undefined : isSelected}
			haptic="selection"
			onPress={onPress}
			style={styles.target}
		>
			<View style={[styles.chip, isDashed && styles.dashed, isSelected && styles.selected]}>
				{dotColor && <ColorDot color={dotColor} />}
				{icon && <Icon icon={icon} size={15} color={color} />}
				<Text variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{count !== undefined && (
					<Text variant="mono" color={isSelected ? color : "textSecondary"}>
						{count}
					</Text>
				)}
				{trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
			</View>
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	target: { maxWidth: "100%", paddingVertical: (SIZES.touchTarget - SIZES.chip) / 2 },
	chip: {
		minHeight: SIZES.chip,
		flexDirection: "row",
		alignItems: "center",
		gap: 7,
		paddingHorizontal: 14,
		borderRadius: RADII.round,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	dashed: {
		borderStyle: "dashed",
		borderColor: colors.borderStrong,
		backgroundColor: "transparent",
	},
	selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
	label: { flexShrink: 1 },
}));
