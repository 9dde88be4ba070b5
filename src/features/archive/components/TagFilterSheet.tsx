import Hash from "lucide-react-native/icons/hash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TagChooser } from "@/components/labels/TagChooser";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import type { Tag } from "@/domain/models";
import { useArchiveView } from "@/stores/appContext";
import { useEntryCount, useTags } from "@/stores/archiveQueries";

export function TagFilterSheet({ onClose }: { onClose: () => void }): ReactElement {
	const { t } = useTranslation();
	const filter = useArchiveView((view) => view.filter);
	const setFilter = useArchiveView((view) => view.setFilter);
	const isSearching = useArchiveView((view) => Boolean(view.searchText));
	const matchCount = useEntryCount(filter);
	const { tagIds } = filter;
	const tags = (useTags() ?? []).filter(
		({ id, entryCount }) => entryCount > 0 || tagIds.includes(id),
	);
	// The count ignores the search text, so it would mislead during a search.
	const hasCount = tagIds.length > 0 && matchCount !== undefined && !isSearching;

	function toggleTag({ id }: Tag): void {
		const nextTagIds = tagIds.includes(id)
			? tagIds.filter((tagId) => tagId !== id)
			: [...tagIds, id];
		setFilter({ ...filter, tagIds: nextTagIds });
	}

	return (
		<Sheet
			title={t("archive.filterByTag")}
			subtitle={t("archive.filterByTagHint")}
			onClose={onClose}
		>
			{tags.length === 0 ? (
				<Notice
					icon={Hash}
					title={t("organise.noTagsTitle")}
					message={t("archive.noTagsMessage")}
				/>
			) : (
				<TagChooser tags={tags} selectedIds={tagIds} onPressTag={toggleTag} />
			)}
			<Button
				label={hasCount ? t("archive.showMatches", { count: matchCount }) : t("common.done")}
				onPress={onClose}
			/>
		</Sheet>
	);
}
