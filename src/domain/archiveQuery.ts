import type { Box, Category, Entry } from "./models";

export type CategoryFilter =
	| { kind: "all" }
	| { kind: "uncategorised" }
	| { kind: "category"; categoryId: string };

export interface ArchiveFilter {
	category: CategoryFilter;
	/** An entry must have every one of these tags. */
	tagIds: readonly string[];
}

export const EMPTY_FILTER: ArchiveFilter = { category: { kind: "all" }, tagIds: [] };

export function isFilterActive(filter: ArchiveFilter): boolean {
	return filter.category.kind !== "all" || filter.tagIds.length > 0;
}

/** Identifies a list of entries: the grid when `text` has no search term, otherwise search results. */
export interface ArchiveQuery {
	text: string;
	filter: ArchiveFilter;
}

/** What a card shows. It leaves out the recognised text, which can be large. */
export interface EntrySummary
	extends Pick<
		Entry,
		"id" | "title" | "thumbPath" | "width" | "height" | "ocrStatus" | "createdAt"
	> {
	category: Category | null;
	tagNames: string[];
}

/** Selects the page of entries next to `recencyKey`, which is itself excluded. */
export interface GridCursor {
	direction: "older" | "newer";
	recencyKey: number;
}

export interface GridPage {
	/** Newest first. */
	entries: EntrySummary[];
	olderCursor: GridCursor | null;
	newerCursor: GridCursor | null;
}

export interface ArchiveMonth {
	/** Local midnight on the first day, in epoch milliseconds. */
	startsAt: number;
	entryCount: number;
	/** Selects the page that begins with the month's newest entry. */
	cursor: GridCursor;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
	start: number;
	end: number;
}

export interface HighlightedText {
	text: string;
	/** Sorted and not overlapping. */
	ranges: TextRange[];
}

export interface SearchResult {
	entry: EntrySummary;
	titleRanges: TextRange[];
	/** One line of the recognised text around the first match, with " · " for line breaks. */
	snippet: HighlightedText;
	/** The matched words on the image. */
	boxes: Box[];
	matchedTagNames: string[];
	isCategoryMatched: boolean;
}

/** Where an entry stands in the list of an `ArchiveQuery`. */
export interface ListPosition {
	/** Zero-based. */
	index: number;
	entryCount: number;
	previousEntryId: string | null;
	nextEntryId: string | null;
}
