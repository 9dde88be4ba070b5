import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { type ColorName, RADII, SIZES } from "@/theme/tokens";
import type { TextVariant } from "@/theme/typography";
import { Icon, type IconComponent } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_STYLES = {
	primary: { variant: "subheading", color: "onAccent" },
	secondary: { variant: "bodyStrong", color: "textPrimary" },
	danger: { variant: "bodyStrong", color: "danger" },
	pill: { variant: "smallStrong", color: "textPrimary" },
	link: { variant: "bodyStrong", color: "accentText" },
} satisfies Record<string, { variant: TextVariant; color: ColorName }>;

export interface ButtonProps {
	label: string;
	/** For screen readers, when `label` alone is ambiguous. */
	"aria-label"?: string;
	variant?: keyof typeof LABEL_STYLES;
	icon?: IconComponent;
	disabled?: boolean;
	/** Shows a spinner and ignores presses. */
	isBusy?: boolean;
	style?: StyleProp<ViewStyle>;
	onPress: () => void;
}

export function Button({
	label,
	"aria-label": accessibleLabel = label,
	variant = "primary",
	icon,
	disabled,
	isBusy = false,
	style,
	onPress,
}: ButtonProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const labelStyle = LABEL_STYLES[variant];
	return (
		<Touchable
			aria-label={accessibleLabel}
			aria-busy={isBusy}
			disabled={disabled}
			onPress={() => isBusy || onPress()}
			style={[styles.base, styles[variant], style]}
		>
			{isBusy && <Spinner color={labelStyle.color} />}
			{!isBusy && icon && <Icon icon={icon} size={18} color={labelStyle.color} />}
			<Text {...labelStyle} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => {
	const outline = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
	return {
		base: {
			minHeight: SIZES.touchTarget,
			minWidth: SIZES.touchTarget,
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: 8,
			paddingHorizontal: 14,
			paddingVertical: 6,
			borderRadius: RADII.control,
		},
		primary: { minHeight: SIZES.primaryButton, backgroundColor: colors.accent },
		secondary: { ...outline, minHeight: SIZES.control },
		danger: { ...outline, minHeight: SIZES.control },
		pill: { ...outline, borderRadius: RADII.round, paddingHorizontal: 16 },
		link: { gap: 6, paddingHorizontal: 4 },
		label: { flexShrink: 1, textAlign: "center" },
	};
});
