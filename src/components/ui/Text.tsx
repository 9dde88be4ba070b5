import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTheme } from "@/theme/themeContext";
import type { ColorName } from "@/theme/tokens";
import {
	MAX_FONT_SCALE,
	MAX_FONT_SCALE_BY_VARIANT,
	TEXT_VARIANTS,
	type TextVariant,
} from "@/theme/typography";

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
}

export function Text({
	variant = "body",
	color = "textPrimary",
	style,
	...props
}: TextProps): ReactElement {
	const { colors } = useTheme();
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
			style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
			{...props}
		/>
	);
}
