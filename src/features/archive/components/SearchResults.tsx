import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { Text } from "@/components/ui/Text";
import { parseSearchTerms } from "@/domain/search/parseSearchTerms";
import { useArchiveView } from "@/stores/appContext";
import { SPACING } from "@/theme/tokens";
import { useOpenEntry } from "../hooks/useOpenEntry";
import { useSearchItems } from "../hooks/useSearchItems";
import type { MatchKind, SearchItem } from "../searchPages";
import { NoResults } from "./NoResults";
import { RecentActivity } from "./RecentActivity";
import { ResultRow } from "./ResultRow";

export function SearchResults(): ReactElement {
	const { t } = useTranslation();
	const text = useArchiveView((view) => view.searchText ?? "");
	const filter = useArchiveView((view) => view.filter);
	const { answeredQuery, items, exactCount, loadNextPage } = useSearchItems({ text, filter });
	const openEntry = useOpenEntry();
	const paddingBottom = useFloatingBarClearance();
	const listRef = useRef<FlashListRef<SearchItem>>(null);

	// biome-ignore lint/correctness/useExhaustiveDependencies: each new query starts at the top.
	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [text, filter]);

	function getHeading(kind: MatchKind): string {
		if (kind === "close") return t("archive.closeMatches");
		return exactCount ? t("archive.resultCount", { count: exactCount }) : t("archive.results");
	}

	function renderItem({ item }: { item: SearchItem }): ReactElement {
		if (item.type === "result") return <ResultRow result={item.result} onOpen={openEntry} />;
		return (
			<Text
				role="heading"
				aria-live="polite"
				variant="label"
				color="textSecondary"
				style={styles.heading}
			>
				{getHeading(item.kind)}
			</Text>
		);
	}

	if (!answeredQuery || parseSearchTerms(answeredQuery.text).length === 0)
		return <RecentActivity />;
	if (items.length === 0) return <NoResults query={answeredQuery} />;
	return (
		<FlashList
			ref={listRef}
			data={items}
			renderItem={renderItem}
			keyExtractor={(item) => item.key}
			getItemType={(item) => item.type}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			onEndReached={loadNextPage}
			onEndReachedThreshold={0.5}
			contentContainerStyle={{ paddingBottom }}
		/>
	);
}

const styles = StyleSheet.create({
	heading: { paddingTop: 16, paddingBottom: 10, paddingHorizontal: SPACING.titleGutter },
});
