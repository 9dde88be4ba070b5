import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SIZES } from "@/theme/tokens";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput, type TextInputProps } from "./TextInput";

interface SearchInputProps extends Pick<TextInputProps, "ref" | "onSubmitEditing" | "maxLength"> {
	/** Also the placeholder. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
	onFocus?: () => void;
}

export function SearchInput({ label, onFocus, ...props }: SearchInputProps): ReactElement {
	const { t } = useTranslation();
	const [isFocused, setIsFocused] = useState(false);

	function handleFocus(): void {
		setIsFocused(true);
		onFocus?.();
	}

	return (
		<FieldFrame isFocused={isFocused} style={styles.frame}>
			<Icon icon={Search} color={isFocused ? "textPrimary" : "textSecondary"} />
			<TextInput
				{...props}
				role="searchbox"
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				onFocus={handleFocus}
				onBlur={() => setIsFocused(false)}
				style={styles.input}
			/>
			{props.value !== "" && (
				<IconButton
					icon={CircleX}
					label={t("common.clearText")}
					variant="plain"
					onPress={() => props.onChangeText("")}
				/>
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	frame: { paddingLeft: 14, paddingRight: 2 },
	input: { flex: 1, minHeight: SIZES.control - 2, paddingLeft: 10 },
});
