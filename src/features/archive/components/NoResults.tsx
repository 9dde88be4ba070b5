import { useQuery } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { type ArchiveQuery, EMPTY_FILTER, isFilterActive } from "@/domain/archiveQuery";
import { useArchiveView, useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { FIRST_EXACT_REQUEST, readResultPage } from "../searchPages";

export function NoResults({ query }: { query: ArchiveQuery }): ReactElement {
	const { t } = useTranslation();
	const { search } = useServices();
	const setFilter = useArchiveView((view) => view.setFilter);
	const { text, filter } = query;
	const { data: isFilterHidingResults } = useQuery({
		queryKey: [ARCHIVE_KEY, "unfilteredSearch", text],
		queryFn: () => readResultPage(search, { text, filter: EMPTY_FILTER }, FIRST_EXACT_REQUEST),
		select: ({ results }) => results.length > 0,
		enabled: isFilterActive(filter),
		placeholderData: (previousPage) => previousPage,
		gcTime: 0,
	});
	useAnnouncement(t("archive.noResultsTitle"));

	// Top-aligned, so that the keyboard does not cover it.
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
			<EmptyState
				icon={SearchX}
				title={t("archive.noResultsTitle")}
				message={
					isFilterHidingResults
						? t("archive.hiddenResultsMessage")
						: t("archive.noResultsMessage", { text: text.trim() })
				}
			>
				{isFilterHidingResults && (
					<Button label={t("archive.searchAllScans")} onPress={() => setFilter(EMPTY_FILTER)} />
				)}
			</EmptyState>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ content: { paddingVertical: 24 } });
