import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/themeContext";
import { type ColorName, RADII } from "@/theme/tokens";

/** Import each one from "lucide-react-native/icons/<name>": the barrel adds 2 MB to the bundle. */
export type IconComponent = LucideIcon;

interface IconProps {
	icon: IconComponent;
	size?: number;
	color?: ColorName;
	strokeWidth?: number;
}

export function Icon({
	icon: Glyph,
	size = 20,
	color = "textPrimary",
	strokeWidth = 1.75,
}: IconProps): ReactElement {
	const { colors } = useTheme();
	return (
		<View aria-hidden>
			<Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
		</View>
	);
}

export const ICON_TILE_SIZE = 36;

export function IconTile({ icon, color }: Pick<IconProps, "icon" | "color">): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.tile}>
			<Icon icon={icon} size={18} color={color} />
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	tile: {
		width: ICON_TILE_SIZE,
		height: ICON_TILE_SIZE,
		borderRadius: RADII.tile,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.surfaceSecondary,
	},
}));
