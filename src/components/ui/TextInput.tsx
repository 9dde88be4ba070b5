import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactElement, Ref } from "react";
import {
	type FocusEvent,
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
	Platform,
} from "react-native";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/themeContext";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/theme/typography";

/** iOS lightens `selectionColor` itself. Android draws it as given, which hides the selected text. */
const SELECTION_ALPHA_HEX = Platform.OS === "android" ? "4D" : "";

export interface TextInputProps extends NativeTextInputProps {
	ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. Inside a `Sheet`, it has the sheet rise above the keyboard. */
export function TextInput({ style, onFocus, ...props }: TextInputProps): ReactElement {
	const { colors, scheme } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const sheet = useBottomSheetInternal(true);

	function handleFocus(event: FocusEvent): void {
		const { target } = event.nativeEvent;
		sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
		onFocus?.(event);
	}

	return (
		<NativeTextInput
			placeholderTextColor={colors.textSecondary}
			selectionColor={colors.accentText + SELECTION_ALPHA_HEX}
			cursorColor={colors.accentText}
			selectionHandleColor={colors.accentText}
			keyboardAppearance={scheme}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...props}
			onFocus={handleFocus}
			style={[styles.input, style]}
		/>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	// No line height: iOS would push a single line off centre.
	input: {
		minWidth: 0,
		padding: 0,
		fontFamily: TEXT_VARIANTS.row.fontFamily,
		fontSize: TEXT_VARIANTS.row.fontSize,
		color: colors.textPrimary,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
}));
