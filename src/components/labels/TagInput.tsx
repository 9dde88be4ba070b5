import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_TAGS_PER_ENTRY } from "@/domain/limits";
import { cleanTagName } from "@/domain/text/names";
import { useTags } from "@/stores/archiveQueries";
import { SIZES } from "@/theme/tokens";
import { Chip } from "../ui/Chip";
import { FieldFrame } from "../ui/FieldFrame";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { TextInput } from "../ui/TextInput";
import { Touchable } from "../ui/Touchable";
import { TagBadge } from "./TagBadge";
import {
	applyTypedText,
	commitTypedTag,
	filterTags,
	type TagDraft,
	validateTagDraft,
} from "./tagDraft";

const MAX_SUGGESTION_COUNT = 5;

interface TagInputProps {
	/** Before saving, check it with `validateTagDraft` and finish it with `commitTypedTag`. */
	value: TagDraft;
	/** Why saving failed. A problem with the typed text takes precedence. */
	errorMessage?: string | null;
	onChange: (value: TagDraft) => void;
}

export function TagInput({ value, errorMessage, onChange }: TagInputProps): ReactElement {
	const { t } = useTranslation();
	const [isFocused, setIsFocused] = useState(false);
	const { tagNames, typedText } = value;
	const errorCode = validateTagDraft(value);

	function removeTag(name: string): void {
		onChange({ typedText, tagNames: tagNames.filter((tagName) => tagName !== name) });
	}

	return (
		<Section
			label={t("labels.tags")}
			accessory={
				<Text variant="label" color="textSecondary">
					{t("labels.tagLimit", { tagCount: tagNames.length, maxCount: MAX_TAGS_PER_ENTRY })}
				</Text>
			}
		>
			<FieldFrame
				isFocused={isFocused}
				errorMessage={errorCode ? t(`validation.${errorCode}`) : errorMessage}
				style={styles.frame}
			>
				{tagNames.map((name) => (
					<Touchable
						key={name}
						aria-label={t("labels.removeTag", { name })}
						onPress={() => removeTag(name)}
						style={styles.tag}
					>
						<TagBadge name={name} size="large" hasRemoveIcon />
					</Touchable>
				))}
				<TextInput
					aria-label={t("labels.addTag")}
					placeholder={t("labels.addTag")}
					value={typedText}
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="done"
					blurOnSubmit={typedText === ""}
					onChangeText={(text) => onChange(applyTypedText(value, text))}
					onSubmitEditing={() => onChange(commitTypedTag(value))}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={styles.input}
				/>
			</FieldFrame>
			{!errorCode && tagNames.length < MAX_TAGS_PER_ENTRY && (
				<TagSuggestions value={value} onChange={onChange} />
			)}
		</Section>
	);
}

function TagSuggestions({ value, onChange }: TagInputProps): ReactElement | null {
	const { t } = useTranslation();
	const tags = useTags() ?? [];
	const typedName = cleanTagName(value.typedText);
	const suggestions = filterTags(tags, typedName)
		.filter((tag) => !value.tagNames.includes(tag.name))
		.slice(0, MAX_SUGGESTION_COUNT);
	const isNewName = typedName !== "" && !tags.some((tag) => tag.name === typedName);
	if (suggestions.length === 0 && !isNewName) return null;

	return (
		<View style={styles.suggestions}>
			{suggestions.map(({ id, name, entryCount }) => (
				<Chip
					key={id}
					label={`#${name}`}
					aria-label={`${t("labels.addNamedTag", { name })}, ${t("common.scanCount", { count: entryCount })}`}
					count={entryCount}
					onPress={() => onChange(commitTypedTag({ ...value, typedText: name }))}
				/>
			))}
			{isNewName && (
				<Chip
					label={`#${typedName}`}
					aria-label={t("labels.addNamedTag", { name: typedName })}
					icon={Plus}
					isDashed
					onPress={() => onChange(commitTypedTag(value))}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flexWrap: "wrap", columnGap: 6, paddingHorizontal: 10, paddingVertical: 2 },
	tag: {
		maxWidth: "100%",
		minHeight: SIZES.touchTarget,
		paddingVertical: 3,
		flexDirection: "row",
		alignItems: "center",
	},
	input: { flex: 1, minWidth: 110, minHeight: SIZES.touchTarget, paddingHorizontal: 6 },
	suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -4 },
});
