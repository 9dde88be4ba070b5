import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "@/theme/tokens";
import { FieldFrame } from "./FieldFrame";
import { Section } from "./Section";
import { TextInput, type TextInputProps } from "./TextInput";

interface LabeledInputProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
	label: string;
	errorMessage?: string | null;
	accessory?: ReactNode;
	onFocusChange?: (isFocused: boolean) => void;
}

export function LabeledInput({
	label,
	errorMessage,
	accessory,
	style,
	onFocusChange,
	...props
}: LabeledInputProps): ReactElement {
	const [isFocused, setIsFocused] = useState(false);

	function handleFocusChange(hasFocus: boolean): void {
		setIsFocused(hasFocus);
		onFocusChange?.(hasFocus);
	}

	return (
		<Section label={label} accessory={accessory}>
			<FieldFrame isFocused={isFocused} errorMessage={errorMessage}>
				<TextInput
					{...props}
					aria-label={label}
					onFocus={() => handleFocusChange(true)}
					onBlur={() => handleFocusChange(false)}
					style={[styles.input, props.multiline && styles.multiline, style]}
				/>
			</FieldFrame>
		</Section>
	);
}

const styles = StyleSheet.create({
	input: { flex: 1, minHeight: SIZES.control - 2, paddingHorizontal: SPACING.gutter },
	multiline: { minHeight: 104, paddingVertical: 14, lineHeight: 22, textAlignVertical: "top" },
});
