import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useIsLargeText } from "@/components/ui/useIsLargeText";
import { parseSearchTerms } from "@/domain/search/parseSearchTerms";
import { useArchiveView, useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { SPACING } from "@/theme/tokens";

/** Below this window width, "25 selected" does not fit on one line beside the button. */
const MIN_FULL_TITLE_WIDTH = 360;

interface SelectionProps {
	selectedIds: ReadonlySet<string>;
}

export function SelectionHeader({ selectedIds }: SelectionProps): ReactElement {
	const { t } = useTranslation();
	const { width } = useWindowDimensions();
	const isCompact = useIsLargeText() || width < MIN_FULL_TITLE_WIDTH;
	const searchText = useArchiveView((view) => view.searchText);
	// A search without terms shows the recent entries, but its query matches the whole archive.
	const isShowingRecents = searchText !== null && parseSearchTerms(searchText).length === 0;
	const count = selectedIds.size;
	const title = t("archive.selectedCount", { count });
	useAnnouncement(title);

	return (
		<View style={styles.header}>
			<TitleHeader
				title={isCompact ? t("archive.selectedNumber", { count }) : title}
				subtitle={t(isCompact ? "archive.selected" : "archive.selectHint")}
			>
				{!isShowingRecents && <SelectAllButton selectedIds={selectedIds} />}
			</TitleHeader>
		</View>
	);
}

function SelectAllButton({ selectedIds }: SelectionProps): ReactElement {
	const { t } = useTranslation();
	const { search } = useServices();
	const setSelection = useArchiveView((view) => view.setSelection);
	// The query cannot change while selecting: the header replaces the search field and the chips.
	const query = useArchiveView((view) => view.getQuery)();
	const { data: listedIds = [] } = useQuery({
		queryKey: [ARCHIVE_KEY, "entryIds", query],
		queryFn: () => search.listEntryIds(query),
		gcTime: 0,
	});
	const isAllSelected = listedIds.length > 0 && listedIds.every((id) => selectedIds.has(id));
	const deselectLabel = t(useIsLargeText() ? "archive.deselectAllShort" : "archive.deselectAll");

	return (
		<Button
			label={isAllSelected ? deselectLabel : t("archive.selectAll")}
			variant="pill"
			disabled={listedIds.length === 0}
			onPress={() => setSelection(isAllSelected ? [] : listedIds)}
		/>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: SPACING.gutter, paddingBottom: 10 },
});
