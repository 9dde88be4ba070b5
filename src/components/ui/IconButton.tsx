import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES } from "@/theme/tokens";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
	icon: IconComponent;
	label: string;
	/** "plain" has no disc, for use inside a row or field. */
	variant?: "outline" | "plain";
	disabled?: boolean;
	style?: StyleProp<ViewStyle>;
	onPress: () => void;
}

export function IconButton({
	icon,
	label,
	variant = "outline",
	style,
	...props
}: IconButtonProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable {...props} aria-label={label} style={[styles.base, styles[variant], style]}>
			<Icon icon={icon} color={variant === "plain" ? "textSecondary" : "textPrimary"} />
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	base: { alignItems: "center", justifyContent: "center", borderRadius: RADII.round },
	outline: {
		width: SIZES.iconButton,
		height: SIZES.iconButton,
		backgroundColor: colors.surface,
		borderWidth: 1,
		borderColor: colors.border,
	},
	plain: { width: SIZES.touchTarget, height: SIZES.touchTarget },
}));
