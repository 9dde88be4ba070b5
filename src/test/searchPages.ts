import type { ArchiveQuery, SearchResult } from "@/domain/archiveQuery";
import type { SearchCursor, SearchService } from "@/services/search/searchService";

export interface MatchTitles {
	titles: string[];
	closeTitles: string[];
}

export async function readAllPages(
	findMatches: SearchService["findExactMatches"],
	query: ArchiveQuery,
): Promise<SearchResult[]> {
	const results: SearchResult[] = [];
	let cursor: SearchCursor | null = null;
	do {
		const page = await findMatches(query, cursor);
		results.push(...page.results);
		cursor = page.nextCursor;
	} while (cursor);
	return results;
}

export async function readMatchTitles(
	search: SearchService,
	query: ArchiveQuery,
): Promise<MatchTitles> {
	const getTitle = ({ entry }: SearchResult): string => entry.title;
	return {
		titles: (await readAllPages(search.findExactMatches, query)).map(getTitle),
		closeTitles: (await readAllPages(search.findCloseMatches, query)).map(getTitle),
	};
}
