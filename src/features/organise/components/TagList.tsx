import { FlashList } from "@shopify/flash-list";
import Hash from "lucide-react-native/icons/hash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { filterTags } from "@/components/labels/tagDraft";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { IconTile } from "@/components/ui/Icon";
import { Divider } from "@/components/ui/RowGroup";
import { screenStyles } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import type { Tag, WithEntryCount } from "@/domain/models";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { useShowScans } from "../hooks/useShowScans";
import { LabelRow } from "./LabelRow";
import { TagOptions } from "./TagOptions";

export function TagList({ tags }: { tags: WithEntryCount<Tag>[] }): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const showScans = useShowScans();
	const paddingBottom = useFloatingBarClearance();
	const [text, setText] = useState("");
	const [openTag, setOpenTag] = useState<WithEntryCount<Tag> | null>(null);
	const matchingTags = filterTags(tags, text);

	// There can be thousands of tags, so each row draws its own slice of the card.
	function renderTag({
		item: tag,
		index,
	}: {
		item: WithEntryCount<Tag>;
		index: number;
	}): ReactElement {
		const isLast = index === matchingTags.length - 1;
		return (
			<View style={[styles.slice, index === 0 && styles.firstSlice, isLast && styles.lastSlice]}>
				<LabelRow
					name={tag.name}
					entryCount={tag.entryCount}
					leading={<IconTile icon={Hash} />}
					onPress={() => showScans({ tagIds: [tag.id] })}
					onShowOptions={() => setOpenTag(tag)}
				/>
				{!isLast && <Divider />}
			</View>
		);
	}

	if (tags.length === 0) {
		return (
			<View style={[styles.container, { paddingBottom }]}>
				<EmptyState
					icon={Hash}
					title={t("organise.noTagsTitle")}
					message={t("organise.noTagsMessage")}
				>
					<Button label={t("organise.goToArchive")} variant="secondary" onPress={showScans} />
				</EmptyState>
			</View>
		);
	}
	return (
		<View style={[screenStyles.column, styles.container]}>
			<SearchInput label={t("labels.findTag")} value={text} onChangeText={setText} />
			<FlashList
				data={matchingTags}
				renderItem={renderTag}
				keyExtractor={(tag) => tag.id}
				ListEmptyComponent={
					<Text color="textSecondary" style={styles.note}>
						{t("labels.noMatchingTag", { text })}
					</Text>
				}
				maintainVisibleContentPosition={{ disabled: true }}
				showsVerticalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				onScrollBeginDrag={Keyboard.dismiss}
				contentContainerStyle={{ paddingBottom }}
			/>
			{openTag && <TagOptions tag={openTag} tags={tags} onClose={() => setOpenTag(null)} />}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	container: { flex: 1, gap: 12, paddingTop: 4 },
	slice: {
		paddingHorizontal: SPACING.gutter,
		borderLeftWidth: 1,
		borderRightWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	firstSlice: {
		borderTopWidth: 1,
		borderTopLeftRadius: RADII.card,
		borderTopRightRadius: RADII.card,
	},
	lastSlice: {
		borderBottomWidth: 1,
		borderBottomLeftRadius: RADII.card,
		borderBottomRightRadius: RADII.card,
	},
	note: { padding: SPACING.gutter, textAlign: "center" },
}));
