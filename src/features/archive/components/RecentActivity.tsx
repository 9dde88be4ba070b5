import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import History from "lucide-react-native/icons/history";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { Section } from "@/components/ui/Section";
import { useArchiveView, useRecents, useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { SPACING } from "@/theme/tokens";
import { getColumnCount } from "../gridItems";
import { CARD_GAP, EntryCard } from "./EntryCard";

/** What the search shows before anything is typed. */
export function RecentActivity(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { browse } = useServices();
	const { searchTexts, entryIds, clearSearches } = useRecents((recents) => recents);
	const setSearchText = useArchiveView((view) => view.setSearchText);
	const columnCount = getColumnCount(useWindowDimensions().width);
	const paddingBottom = useFloatingBarClearance();
	const { data: entries } = useQuery({
		queryKey: [ARCHIVE_KEY, "recentEntries", entryIds],
		queryFn: () => browse.getEntrySummaries(entryIds),
	});

	function openEntry(entryId: string): void {
		Keyboard.dismiss();
		navigation.navigate("EntryDetail", { entryId });
	}

	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={[styles.content, { paddingBottom }]}
		>
			{searchTexts.length > 0 && (
				<Section
					label={t("archive.recentSearches")}
					accessory={
						<Button
							label={t("archive.clear")}
							aria-label={t("archive.clearRecentSearches")}
							variant="link"
							onPress={clearSearches}
						/>
					}
				>
					<View style={styles.searches}>
						{searchTexts.map((text) => (
							<Chip key={text} label={text} icon={History} onPress={() => setSearchText(text)} />
						))}
					</View>
				</Section>
			)}
			{entries && entries.length > 0 && (
				<Section label={t("archive.recentlyOpened")}>
					<View style={styles.cards}>
						{entries.map((entry) => (
							<EntryCard
								key={entry.id}
								entry={entry}
								style={{ width: `${100 / columnCount}%` }}
								onOpen={openEntry}
							/>
						))}
					</View>
				</Section>
			)}
			{searchTexts.length === 0 && entries?.length === 0 && (
				<EmptyState
					icon={Search}
					title={t("archive.searchIntroTitle")}
					message={t("archive.searchIntroMessage")}
				/>
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.section, paddingTop: 16, paddingHorizontal: SPACING.gutter },
	searches: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -4 },
	cards: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CARD_GAP / 2 },
});
