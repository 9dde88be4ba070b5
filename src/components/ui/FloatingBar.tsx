import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES, SPACING } from "@/theme/tokens";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** iOS's bottom inset has empty space at its top. Android's navigation buttons fill all of theirs. */
const GAP_ABOVE_INSET = Platform.OS === "android" ? 8 : -6;

function useBarOffset(): number {
	return Math.max(useSafeAreaInsets().bottom + GAP_ABOVE_INSET, 12);
}

/** The bottom padding that lets scrolling content end above the bar. */
export function useFloatingBarClearance(): number {
	return useBarOffset() + SIZES.bottomBar + SPACING.section;
}

interface FloatingBarProps extends PropsWithChildren {
	role: "tablist" | "toolbar";
	/** A round button beside the bar. */
	accessory?: ReactNode;
}

export function FloatingBar({ role, accessory, children }: FloatingBarProps): ReactElement {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const paddingBottom = useBarOffset();
	const gradientId = `${role}-fade`;
	return (
		<View style={[styles.area, { paddingBottom }]}>
			<View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
				<Svg width="100%" height="100%">
					<Defs>
						<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
							<Stop offset={0} stopColor={colors.background} stopOpacity={0} />
							<Stop offset={0.55} stopColor={colors.background} stopOpacity={0.96} />
							<Stop offset={1} stopColor={colors.background} />
						</LinearGradient>
					</Defs>
					<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
				</Svg>
			</View>
			<View style={styles.row}>
				<View role={role} style={styles.bar}>
					{children}
				</View>
				{accessory}
			</View>
		</View>
	);
}

interface FloatingBarItemProps {
	icon: IconComponent;
	label: string;
	/** Set only on a tab. */
	isSelected?: boolean;
	isDestructive?: boolean;
	disabled?: boolean;
	onPress: () => void;
}

export function FloatingBarItem({
	icon,
	label,
	isSelected,
	isDestructive,
	...props
}: FloatingBarItemProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const neutralColor = isSelected === false ? "textSecondary" : "textPrimary";
	const color = isDestructive ? "danger" : neutralColor;
	return (
		<Touchable
			{...props}
			role={isSelected === undefined ? "button" : "tab"}
			aria-label={label}
			aria-selected={isSelected}
			style={[styles.item, isSelected && styles.selectedItem]}
		>
			<Icon icon={icon} color={color} />
			<Text variant="barLabel" color={color} numberOfLines={1}>
				{label}
			</Text>
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	area: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		alignItems: "center",
		paddingTop: SPACING.gutter,
		paddingHorizontal: SPACING.gutter,
		pointerEvents: "box-none",
	},
	fade: { pointerEvents: "none" },
	row: { width: "100%", maxWidth: 440, flexDirection: "row", gap: 10 },
	bar: {
		flex: 1,
		height: SIZES.bottomBar,
		flexDirection: "row",
		padding: 5,
		borderRadius: RADII.round,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: shadows.floating,
	},
	item: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 3,
		borderRadius: RADII.round,
	},
	selectedItem: { backgroundColor: colors.surfaceSecondary },
}));
