import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { SearchInput } from "@/components/ui/SearchInput";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useIsLargeText } from "@/components/ui/useIsLargeText";
import { isFilterActive } from "@/domain/archiveQuery";
import { MAX_QUERY_LENGTH } from "@/domain/search/parseSearchTerms";
import { useArchiveView, useRecents } from "@/stores/appContext";
import { useEntryCount } from "@/stores/archiveQueries";
import { SPACING } from "@/theme/tokens";
import { useArchiveBack } from "../hooks/useArchiveBack";
import { FilterBar } from "./FilterBar";
import { MonthSheet } from "./MonthSheet";

export function ArchiveHeader(): ReactElement {
	const { t } = useTranslation();
	const searchText = useArchiveView((view) => view.searchText);
	const setSearchText = useArchiveView((view) => view.setSearchText);
	const recordSearch = useRecents((recents) => recents.recordSearch);
	const isLargeText = useIsLargeText();
	const inputRef = useRef<TextInput>(null);
	const isSearching = searchText !== null;

	function closeSearch(): void {
		inputRef.current?.blur();
		setSearchText(null);
	}

	useArchiveBack(isSearching, closeSearch);

	return (
		<View style={styles.header}>
			{!isSearching && <ArchiveTitle />}
			<View style={styles.searchRow}>
				<View style={styles.searchField}>
					<SearchInput
						ref={inputRef}
						label={t(isLargeText ? "archive.searchShort" : "archive.search")}
						value={searchText ?? ""}
						maxLength={MAX_QUERY_LENGTH}
						onChangeText={setSearchText}
						onFocus={() => setSearchText(searchText ?? "")}
						onSubmitEditing={() => recordSearch(searchText ?? "")}
					/>
				</View>
				{isSearching && <Button label={t("common.cancel")} variant="link" onPress={closeSearch} />}
			</View>
			<FilterBar />
		</View>
	);
}

function ArchiveTitle(): ReactElement {
	const { t } = useTranslation();
	const filter = useArchiveView((view) => view.filter);
	const setSelection = useArchiveView((view) => view.setSelection);
	const totalCount = useEntryCount();
	const matchCount = useEntryCount(filter);
	const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
	const scans = totalCount === undefined ? "" : t("common.scanCount", { count: totalCount });
	const isFiltered = isFilterActive(filter) && matchCount !== undefined;

	return (
		<View style={styles.title}>
			<TitleHeader
				title={t("archive.title")}
				subtitle={isFiltered ? t("archive.filteredCount", { matchCount, scans }) : scans}
			>
				<IconButton
					icon={CalendarDays}
					label={t("archive.jumpToMonth")}
					disabled={matchCount === 0}
					onPress={() => setIsMonthSheetOpen(true)}
				/>
				<IconButton
					icon={CircleCheck}
					label={t("archive.select")}
					disabled={matchCount === 0}
					onPress={() => setSelection([])}
				/>
			</TitleHeader>
			{isMonthSheetOpen && <MonthSheet onClose={() => setIsMonthSheetOpen(false)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingBottom: 2 },
	title: { paddingHorizontal: SPACING.gutter },
	searchRow: {
		flexDirection: "row",
		gap: 8,
		paddingTop: 12,
		paddingBottom: 8,
		paddingHorizontal: SPACING.gutter,
	},
	searchField: { flex: 1 },
});
