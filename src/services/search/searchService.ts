import type { SqlReader } from "@/database/database";
import { type CloseQuery, listCloseMatches } from "@/database/search/closeMatchRepository";
import { listEntryIdsByKey, listMatchedEntries } from "@/database/search/entrySummaryRepository";
import {
	countExactMatches,
	listAllExactKeys,
	listExactMatches,
} from "@/database/search/exactMatchRepository";
import { findGridPosition, listGridEntryIds } from "@/database/search/gridRepository";
import { listSearchLabels, type SearchLabel } from "@/database/search/labelRepository";
import type { MatchKey, ResolvedQuery } from "@/database/search/matchSql";
import type { ArchiveQuery, ListPosition, SearchResult } from "@/domain/archiveQuery";
import { MAX_QUERY_LENGTH, parseSearchTerms } from "@/domain/search/parseSearchTerms";
import {
	createCloseTermMatcher,
	createExactTermMatcher,
	isTagMatched,
	isTextMatched,
	type TermMatcher,
} from "@/domain/search/termMatcher";
import type { ServiceContext } from "../serviceContext";
import { createCommitCache } from "./createCommitCache";
import { createSearchResult } from "./createSearchResult";

/** About two screens of result rows. */
export const SEARCH_PAGE_SIZE = 12;

/** Opaque to callers. */
export type SearchCursor = MatchKey;

const START_CURSOR: SearchCursor = {
	titleScore: Number.MAX_SAFE_INTEGER,
	recencyKey: Number.MAX_SAFE_INTEGER,
};

export interface SearchPage {
	results: SearchResult[];
	nextCursor: SearchCursor | null;
}

/** A query longer than `MAX_QUERY_LENGTH` rejects. One without a search term has no matches. */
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

function hasSearchTerms({ text }: ArchiveQuery): boolean {
	return parseSearchTerms(text).length > 0;
}

function isLabelMatched({ kind, normalizedName }: SearchLabel, matcher: TermMatcher): boolean {
	return (kind === "tag" ? isTagMatched : isTextMatched)(normalizedName, matcher);
}

export function createSearchService({ database }: ServiceContext): SearchService {
	const getCachedLabels = createCommitCache<SearchLabel[]>(database);
	const getCachedEntryIds = createCommitCache<string[]>(database);

	async function resolveQuery(
		{ text, filter }: ArchiveQuery,
		createMatcher: (term: string) => TermMatcher,
	): Promise<ResolvedQuery> {
		if (text.length > MAX_QUERY_LENGTH) {
			throw new RangeError(`Query length ${text.length} exceeds the limit of ${MAX_QUERY_LENGTH}`);
		}
		const labels = await getCachedLabels("labels", () => listSearchLabels(database));
		const terms = parseSearchTerms(text)
			.map(createMatcher)
			.map((matcher) => ({
				...matcher,
				labels: labels.filter((label) => isLabelMatched(label, matcher)),
			}));
		return { terms, filter };
	}

	async function resolveCloseQuery(query: ArchiveQuery): Promise<CloseQuery> {
		const { terms: exactTerms } = await resolveQuery(query, createExactTermMatcher);
		return { ...(await resolveQuery(query, createCloseTermMatcher)), exactTerms };
	}

	async function findPage<Query extends ResolvedQuery>(
		listMatches: (
			reader: SqlReader,
			query: Query,
			after: MatchKey,
			limit: number,
		) => Promise<MatchKey[]>,
		query: Query,
		cursor: SearchCursor | null,
	): Promise<SearchPage> {
		if (query.terms.length === 0) return { results: [], nextCursor: null };
		const matches = await listMatches(
			database,
			query,
			cursor ?? START_CURSOR,
			SEARCH_PAGE_SIZE + 1,
		);
		const keys = matches.slice(0, SEARCH_PAGE_SIZE).map(({ recencyKey }) => recencyKey);
		const entries = keys.length > 0 ? await listMatchedEntries(database, keys) : [];
		return {
			results: entries.map((entry) => createSearchResult(entry, query.terms)),
			nextCursor: matches.length > SEARCH_PAGE_SIZE ? { ...matches[SEARCH_PAGE_SIZE - 1] } : null,
		};
	}

	/** Cached, because Previous and Next ask for the same list at each step. */
	function listMatchedEntryIds(query: ArchiveQuery): Promise<string[]> {
		return getCachedEntryIds(JSON.stringify(query), async () => {
			const closeQuery = await resolveCloseQuery(query);
			const exactQuery = { terms: closeQuery.exactTerms, filter: query.filter };
			const exactKeys = await listAllExactKeys(database, exactQuery);
			const closeMatches = await listCloseMatches(database, closeQuery, START_CURSOR, Infinity);
			const closeKeys = closeMatches.map(({ recencyKey }) => recencyKey);
			return listEntryIdsByKey(database, exactKeys.concat(closeKeys));
		});
	}

	return {
		findExactMatches: async (query, cursor) =>
			findPage(listExactMatches, await resolveQuery(query, createExactTermMatcher), cursor),
		countExactMatches: async (query) =>
			hasSearchTerms(query)
				? countExactMatches(database, await resolveQuery(query, createExactTermMatcher))
				: 0,
		findCloseMatches: async (query, cursor) =>
			findPage(listCloseMatches, await resolveCloseQuery(query), cursor),
		listEntryIds: async (query) =>
			hasSearchTerms(query)
				? (await listMatchedEntryIds(query)).slice()
				: listGridEntryIds(database, query.filter),
		async getListPosition(query, entryId) {
			if (!hasSearchTerms(query)) return findGridPosition(database, query.filter, entryId);
			const entryIds = await listMatchedEntryIds(query);
			const index = entryIds.indexOf(entryId);
			if (index < 0) return null;
			return {
				index,
				entryCount: entryIds.length,
				previousEntryId: entryIds[index - 1] ?? null,
				nextEntryId: entryIds[index + 1] ?? null,
			};
		},
	};
}
