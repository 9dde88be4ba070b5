import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconComponent, IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
	title: string;
	subtitle?: string;
	/** Shown at the end, such as a setting's current choice. */
	value?: string;
	icon?: IconComponent;
	/** Replaces the icon tile. */
	leading?: ReactNode;
	/** Replaces the chevron of a pressable row; null shows nothing. */
	trailing?: ReactNode;
	/** A second control beside the row, such as a menu button. It replaces the chevron. */
	action?: ReactNode;
	/** The other roles expose `isChecked` to screen readers. */
	role?: "button" | "radio" | "checkbox" | "switch";
	isChecked?: boolean;
	isDestructive?: boolean;
	disabled?: boolean;
	onPress?: () => void;
}

export function Row({
	title,
	subtitle,
	value,
	icon,
	leading,
	trailing,
	action,
	role,
	isChecked,
	isDestructive,
	disabled,
	onPress,
}: RowProps): ReactElement {
	const color = isDestructive ? "danger" : "textPrimary";
	const hasChevron = onPress && trailing === undefined && !action;
	const contentStyle = [styles.content, subtitle !== undefined && styles.tallContent];
	const content = (
		<>
			{leading ?? (icon && <IconTile icon={icon} color={color} />)}
			<View style={styles.texts}>
				<View style={styles.titleLine}>
					<Text variant={subtitle ? "rowStrong" : "row"} color={color} style={styles.title}>
						{title}
					</Text>
					{value !== undefined && <Text color="textSecondary">{value}</Text>}
				</View>
				{subtitle !== undefined && (
					<Text variant="caption" color="textSecondary">
						{subtitle}
					</Text>
				)}
			</View>
			{hasChevron ? <Icon icon={ChevronRight} size={18} color="textSecondary" /> : trailing}
		</>
	);

	return (
		<View style={styles.row}>
			{onPress ? (
				<Touchable
					role={role}
					aria-label={[title, value, subtitle].filter(Boolean).join(", ")}
					aria-checked={isChecked}
					haptic={isChecked === undefined ? "light" : "selection"}
					disabled={disabled}
					onPress={onPress}
					style={contentStyle}
				>
					{content}
				</Touchable>
			) : (
				<View style={contentStyle}>{content}</View>
			)}
			{action && <View style={styles.action}>{action}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	content: {
		flex: 1,
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 8,
	},
	tallContent: { minHeight: 64 },
	texts: { flex: 1, gap: 1 },
	// With large text the value wraps below the title instead of squeezing it.
	titleLine: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
	},
	title: { maxWidth: "100%" },
	// Lines the action's icon up with the card's padding while its touch target stays whole.
	action: { marginRight: -12 },
});
