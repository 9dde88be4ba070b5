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

/** Each keystroke redraws every mounted row, so only about one is kept off screen. */
const DRAW_DISTANCE = 100;

export function SearchResults(): ReactElement {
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

	function renderItem({ item }: { item: SearchItem }): ReactElement {
		return item.type === "result" ? (
			<ResultRow result={item.result} onOpen={openEntry} />
		) : (
			<ResultHeading kind={item.kind} exactCount={exactCount} />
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
			drawDistance={DRAW_DISTANCE}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			onEndReached={loadNextPage}
			onEndReachedThreshold={0.5}
			contentContainerStyle={{ paddingBottom }}
		/>
	);
}

interface ResultHeadingProps {
	kind: MatchKind;
	exactCount: number | undefined;
}

function ResultHeading({ kind, exactCount }: ResultHeadingProps): ReactElement {
	const { t } = useTranslation();
	const exactHeading = exactCount
		? t("archive.resultCount", { count: exactCount })
		: t("archive.results");
	return (
		<Text
			role="heading"
			aria-live="polite"
			variant="label"
			color="textSecondary"
			style={styles.heading}
		>
			{kind === "exact" ? exactHeading : t("archive.closeMatches")}
		</Text>
	);
}

const styles = StyleSheet.create({
	heading: { paddingTop: 16, paddingBottom: 10, paddingHorizontal: SPACING.titleGutter },
});
