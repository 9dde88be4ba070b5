import type { ArchiveQuery, ListPosition, SearchResult } from "@/domain/archiveQuery";
import type { ServiceContext } from "../serviceContext";

/** Opaque to callers. */
export type SearchCursor = { recencyKey: number };

export interface SearchPage {
	results: SearchResult[];
	nextCursor: SearchCursor | null;
}

export interface SearchService {
	/** A null `cursor` selects the first page. */
	findExactMatches(query: ArchiveQuery, cursor: SearchCursor | null): Promise<SearchPage>;
	countExactMatches(query: ArchiveQuery): Promise<number>;
	findCloseMatches(query: ArchiveQuery, cursor: SearchCursor | null): Promise<SearchPage>;
	/** Every entry of the list in display order: the grid, or exact and then close matches. */
	listEntryIds(query: ArchiveQuery): Promise<string[]>;
	/** Null when the entry is not in that list. */
	getListPosition(query: ArchiveQuery, entryId: string): Promise<ListPosition | null>;
}

export function createSearchService(_context: ServiceContext): SearchService {
	return {} as SearchService;
}
