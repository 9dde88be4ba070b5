import type { ArchiveQuery, SearchResult } from "@/domain/archiveQuery";
import type { SearchCursor, SearchService } from "@/services/search/searchService";

export type MatchKind = "exact" | "close";

export interface PageRequest {
	kind: MatchKind;
	cursor: SearchCursor | null;
}

export interface ResultPage {
	query: ArchiveQuery;
	kind: MatchKind;
	results: SearchResult[];
	nextRequest: PageRequest | null;
}

export type SearchItem =
	| { type: "heading"; key: string; kind: MatchKind }
	| { type: "result"; key: string; result: SearchResult };

export const FIRST_EXACT_REQUEST: PageRequest = { kind: "exact", cursor: null };
const FIRST_CLOSE_REQUEST: PageRequest = { kind: "close", cursor: null };

/**
 * Reads exact matches and then close matches as one sequence of pages. With no exact match it
 * goes straight on to the close ones, so "No results" never shows in between.
 */
export async function readResultPage(
	search: SearchService,
	query: ArchiveQuery,
	{ kind, cursor }: PageRequest,
): Promise<ResultPage> {
	if (kind === "close") {
		const { results, nextCursor } = await search.findCloseMatches(query, cursor);
		return { query, kind, results, nextRequest: nextCursor && { kind, cursor: nextCursor } };
	}
	const { results, nextCursor } = await search.findExactMatches(query, cursor);
	if (results.length === 0) return readResultPage(search, query, FIRST_CLOSE_REQUEST);
	return {
		query,
		kind,
		results,
		nextRequest: nextCursor ? { kind, cursor: nextCursor } : FIRST_CLOSE_REQUEST,
	};
}

export function createSearchItems(pages: readonly ResultPage[]): SearchItem[] {
	return pages.flatMap(({ kind, results }, index): SearchItem[] => {
		const items = results.map(
			(result): SearchItem => ({ type: "result", key: result.entry.id, result }),
		);
		const startsSection = items.length > 0 && kind !== pages[index - 1]?.kind;
		return startsSection ? [{ type: "heading", key: kind, kind }, ...items] : items;
	});
}
