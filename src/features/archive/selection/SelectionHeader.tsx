import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useArchiveView, useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { SPACING } from "@/theme/tokens";

export function SelectionHeader({
	selectedIds,
}: {
	selectedIds: ReadonlySet<string>;
}): ReactElement {
	const { t } = useTranslation();
	const { search } = useServices();
	const setSelection = useArchiveView((view) => view.setSelection);
	// The query cannot change while selecting: this header replaces the search field and the chips.
	const query = useArchiveView((view) => view.getQuery)();
	const { data: listedIds = [] } = useQuery({
		queryKey: [ARCHIVE_KEY, "entryIds", query],
		queryFn: () => search.listEntryIds(query),
		gcTime: 0,
	});
	const isAllSelected = listedIds.length > 0 && listedIds.every((id) => selectedIds.has(id));
	const title = t("archive.selectedCount", { count: selectedIds.size });
	useAnnouncement(title);

	return (
		<View style={styles.header}>
			<TitleHeader title={title} subtitle={t("archive.selectHint")}>
				<Button
					label={t(isAllSelected ? "archive.deselectAll" : "archive.selectAll")}
					variant="pill"
					disabled={listedIds.length === 0}
					onPress={() => setSelection(isAllSelected ? [] : listedIds)}
				/>
			</TitleHeader>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: SPACING.gutter, paddingBottom: 10 },
});
