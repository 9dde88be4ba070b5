import { addMonths } from "date-fns/addMonths";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { startOfMonth } from "date-fns/startOfMonth";
import { RECENCY_KEYS_PER_MILLISECOND } from "@/database/entryRepository";
import { listEntrySummaries } from "@/database/search/entrySummaryRepository";
import {
	countGridEntries,
	findKeyBounds,
	type KeyRange,
	listGridRows,
} from "@/database/search/gridRepository";
import type {
	ArchiveFilter,
	ArchiveMonth,
	EntrySummary,
	GridCursor,
	GridPage,
} from "@/domain/archiveQuery";
import type { ServiceContext } from "../serviceContext";

export const GRID_PAGE_SIZE = 40;

const NEWEST_PAGE_CURSOR: GridCursor = { direction: "older", recencyKey: Number.MAX_SAFE_INTEGER };
const ALL_KEYS: KeyRange = [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];

export interface BrowseService {
	/** A null `cursor` selects the newest page. */
	getGridPage(filter: ArchiveFilter, cursor: GridCursor | null): Promise<GridPage>;
	countEntries(filter: ArchiveFilter): Promise<number>;
	/** The months that have entries, newest first. */
	listMonths(filter: ArchiveFilter): Promise<ArchiveMonth[]>;
	/** In the order of `entryIds`, without those that no longer exist. */
	getEntrySummaries(entryIds: readonly string[]): Promise<EntrySummary[]>;
}

function getMonthKeyRange(monthStart: Date): KeyRange {
	return [
		monthStart.getTime() * RECENCY_KEYS_PER_MILLISECOND,
		startOfMonth(addMonths(monthStart, 1)).getTime() * RECENCY_KEYS_PER_MILLISECOND,
	];
}

export function createBrowseService({ database }: ServiceContext): BrowseService {
	return {
		async getGridPage(filter, cursor) {
			const pageCursor = cursor ?? NEWEST_PAGE_CURSOR;
			const rows = await listGridRows(database, filter, pageCursor, GRID_PAGE_SIZE);
			const bounds = await findKeyBounds(database, filter);
			// An empty page, such as a month whose entries were deleted, still leads back to the rest.
			const newestKey = rows[0]?.recencyKey ?? pageCursor.recencyKey - 1;
			const oldestKey = rows.at(-1)?.recencyKey ?? pageCursor.recencyKey + 1;
			return {
				entries: rows.map(({ summary }) => summary),
				olderCursor:
					bounds && bounds.oldestKey < oldestKey
						? { direction: "older", recencyKey: oldestKey }
						: null,
				newerCursor:
					bounds && bounds.newestKey > newestKey
						? { direction: "newer", recencyKey: newestKey }
						: null,
			};
		},
		countEntries: async (filter) => (await countGridEntries(database, filter, [ALL_KEYS]))[0],
		async listMonths(filter) {
			const bounds = await findKeyBounds(database, filter);
			if (!bounds) return [];
			const monthStarts = eachMonthOfInterval({
				start: bounds.oldestKey / RECENCY_KEYS_PER_MILLISECOND,
				end: bounds.newestKey / RECENCY_KEYS_PER_MILLISECOND,
			}).reverse();
			const keyRanges = monthStarts.map(getMonthKeyRange);
			const entryCounts = await countGridEntries(database, filter, keyRanges);
			const months = monthStarts.map(
				(monthStart, index): ArchiveMonth => ({
					startsAt: monthStart.getTime(),
					entryCount: entryCounts[index],
					cursor: { direction: "older", recencyKey: keyRanges[index][1] },
				}),
			);
			return months.filter(({ entryCount }) => entryCount > 0);
		},
		getEntrySummaries: (entryIds) => listEntrySummaries(database, entryIds),
	};
}
