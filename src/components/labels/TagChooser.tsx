import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Tag, WithEntryCount } from "@/domain/models";
import { Chip } from "../ui/Chip";
import { SearchInput } from "../ui/SearchInput";
import { Text } from "../ui/Text";
import { filterTags } from "./tagDraft";

const MAX_VISIBLE_TAG_COUNT = 40;

interface TagChooserProps {
	tags: readonly WithEntryCount<Tag>[];
	/** When given, the tags are checkboxes. */
	selectedIds?: readonly string[];
	onPressTag: (tag: Tag) => void;
}

/** Existing tags with their counts, under a search field. */
export function TagChooser({ tags, selectedIds, onPressTag }: TagChooserProps): ReactElement {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const matchingTags = filterTags(tags, text);
	const hiddenCount = matchingTags.length - MAX_VISIBLE_TAG_COUNT;

	return (
		<>
			<SearchInput label={t("labels.findTag")} value={text} onChangeText={setText} />
			<View style={styles.tags}>
				{matchingTags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
					<Chip
						key={tag.id}
						role={selectedIds ? "checkbox" : "button"}
						label={`#${tag.name}`}
						aria-label={`#${tag.name}, ${t("common.scanCount", { count: tag.entryCount })}`}
						count={tag.entryCount}
						isSelected={selectedIds?.includes(tag.id)}
						onPress={() => onPressTag(tag)}
					/>
				))}
				{(matchingTags.length === 0 || hiddenCount > 0) && (
					<Text color="textSecondary" style={styles.note}>
						{hiddenCount > 0
							? t("labels.moreTags", { count: hiddenCount })
							: t("labels.noMatchingTag", { text })}
					</Text>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	tags: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -4 },
	note: { width: "100%", paddingVertical: 11, paddingHorizontal: 4 },
});
