import { isSameMonth } from "date-fns/isSameMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import type { EntrySummary } from "@/domain/archiveQuery";

export type GridItem =
	| { type: "month"; key: string; startsAt: number }
	| { type: "entry"; key: string; entry: EntrySummary };

/** Narrower cards than this make handwriting illegible. */
const MIN_COLUMN_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;

export function getColumnCount(windowWidth: number): number {
	return Math.max(MIN_COLUMN_COUNT, Math.floor(windowWidth / MIN_COLUMN_WIDTH));
}

/**
 * Puts a heading before each month of `entries`, which are newest first. A first month that may
 * continue on an unloaded newer page gets none: the list would anchor its scroll position to that
 * heading, and jump when the page arrives.
 */
export function createGridItems(
	entries: readonly EntrySummary[],
	isFirstMonthComplete: boolean,
): GridItem[] {
	return entries.flatMap((entry, index): GridItem[] => {
		const entryItem: GridItem = { type: "entry", key: entry.id, entry };
		const startsMonth =
			index === 0
				? isFirstMonthComplete
				: !isSameMonth(entry.createdAt, entries[index - 1].createdAt);
		if (!startsMonth) return [entryItem];
		const startsAt = startOfMonth(entry.createdAt).getTime();
		return [{ type: "month", key: `month-${startsAt}`, startsAt }, entryItem];
	});
}
