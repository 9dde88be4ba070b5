import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { isFilterActive } from "@/domain/archiveQuery";
import { useArchiveView } from "@/stores/appContext";
import { SPACING } from "@/theme/tokens";
import { type GridItem, getColumnCount } from "../gridItems";
import { useGridItems } from "../hooks/useGridItems";
import { useOpenEntry } from "../hooks/useOpenEntry";
import { ArchiveNotices } from "./ArchiveNotices";
import { CARD_GAP, EntryCard } from "./EntryCard";
import { GridSkeleton } from "./GridSkeleton";
import { MonthHeading } from "./MonthHeading";
import { MonthSheet } from "./MonthSheet";

/** In screen heights. */
const PRELOAD_DISTANCE = 2;

/** Give it a new `key` for each month jump: a jump starts a new list. */
export function ArchiveGrid(): ReactElement {
	const { t } = useTranslation();
	const filter = useArchiveView((view) => view.filter);
	const monthCursor = useArchiveView((view) => view.monthCursor);
	const setMonthCursor = useArchiveView((view) => view.setMonthCursor);
	const showGrid = useArchiveView((view) => view.showGrid);
	const { items, loadOlderPage, loadNewerPage } = useGridItems(filter, monthCursor);
	const openEntry = useOpenEntry();
	const columnCount = getColumnCount(useWindowDimensions().width);
	const paddingBottom = useFloatingBarClearance();
	const listRef = useRef<FlashListRef<GridItem>>(null);
	const [tappedMonth, setTappedMonth] = useState<number | null>(null);

	// biome-ignore lint/correctness/useExhaustiveDependencies: each new filter starts at the top.
	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [filter]);

	const isEmpty = items?.length === 0;

	// After a month jump, deleting or moving the loaded entries would otherwise leave a blank list.
	useEffect(() => {
		if (isEmpty) setMonthCursor(null);
	}, [isEmpty, setMonthCursor]);

	// Tapping the Archive tab again returns to the newest scan, also after a month jump.
	useScrollToTop(
		useRef({
			scrollToTop(): void {
				setMonthCursor(null);
				listRef.current?.scrollToOffset({ offset: 0, animated: true });
			},
		}),
	);

	function renderItem({ item }: { item: GridItem }): ReactElement {
		return item.type === "month" ? (
			<MonthHeading startsAt={item.startsAt} onPress={() => setTappedMonth(item.startsAt)} />
		) : (
			<EntryCard entry={item.entry} onOpen={openEntry} />
		);
	}

	if (!items) return <GridSkeleton columnCount={columnCount} />;
	if (isEmpty && isFilterActive(filter) && !monthCursor) {
		return (
			<ScrollView contentContainerStyle={[styles.fill, { paddingBottom }]}>
				<EmptyState
					icon={ListFilter}
					title={t("archive.emptyFilterTitle")}
					message={t("archive.emptyFilterMessage")}
				>
					<Button label={t("archive.showAllScans")} variant="secondary" onPress={showGrid} />
				</EmptyState>
			</ScrollView>
		);
	}
	return (
		<>
			<FlashList
				ref={listRef}
				data={items}
				renderItem={renderItem}
				keyExtractor={(item) => item.key}
				getItemType={(item) => item.type}
				numColumns={columnCount}
				overrideItemLayout={(layout, item) => {
					layout.span = item.type === "month" ? columnCount : 1;
				}}
				ListHeaderComponent={monthCursor ? null : <ArchiveNotices style={styles.notices} />}
				// Only after a jump do newer pages load above; at the top, a new scan must come into view.
				maintainVisibleContentPosition={{ disabled: !monthCursor }}
				onStartReached={monthCursor ? loadNewerPage : undefined}
				onStartReachedThreshold={PRELOAD_DISTANCE}
				onEndReached={loadOlderPage}
				onEndReachedThreshold={PRELOAD_DISTANCE}
				contentContainerStyle={{ ...styles.content, paddingBottom }}
			/>
			{tappedMonth !== null && (
				<MonthSheet currentMonth={tappedMonth} onClose={() => setTappedMonth(null)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	fill: { flexGrow: 1 },
	content: { paddingHorizontal: SPACING.gutter - CARD_GAP / 2 },
	notices: { paddingHorizontal: CARD_GAP / 2 },
});
