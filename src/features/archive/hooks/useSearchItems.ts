import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useDeferredValue, useEffect } from "react";
import type { ArchiveQuery } from "@/domain/archiveQuery";
import { useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import {
	createSearchItems,
	FIRST_EXACT_REQUEST,
	readResultPage,
	type SearchItem,
} from "../searchPages";

interface SearchItems {
	/** The query that `items` answer: the previous one while the next loads, undefined at first. */
	answeredQuery: ArchiveQuery | undefined;
	items: SearchItem[];
	exactCount: number | undefined;
	loadNextPage(): void;
}

export function useSearchItems(query: ArchiveQuery): SearchItems {
	const { search } = useServices();
	const { data, isFetching, fetchNextPage } = useInfiniteQuery({
		queryKey: [ARCHIVE_KEY, "search", query],
		queryFn: ({ pageParam }) => readResultPage(search, query, pageParam),
		initialPageParam: FIRST_EXACT_REQUEST,
		getNextPageParam: (page) => page.nextRequest,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	const lastPage = data?.pages.at(-1);
	const hasMoreExactMatches = lastPage?.nextRequest?.kind === "exact";
	// The count and the close matches cost more than the first page, so they wait until it is drawn.
	const isPageDrawn = useDeferredValue(lastPage) === lastPage && !isFetching;
	const areCloseMatchesNext = lastPage?.kind === "exact" && !hasMoreExactMatches;

	const { data: totalCount } = useQuery({
		queryKey: [ARCHIVE_KEY, "searchCount", query],
		queryFn: () => search.countExactMatches(query),
		enabled: hasMoreExactMatches && isPageDrawn,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	const loadedCount = data?.pages
		.filter(({ kind }) => kind === "exact")
		.reduce((total, { results }) => total + results.length, 0);

	useEffect(() => {
		if (areCloseMatchesNext && isPageDrawn) fetchNextPage();
	}, [areCloseMatchesNext, isPageDrawn, fetchNextPage]);

	return {
		answeredQuery: lastPage?.query,
		items: createSearchItems(data?.pages ?? []),
		exactCount: hasMoreExactMatches ? totalCount : loadedCount,
		loadNextPage: () => fetchNextPage({ cancelRefetch: false }),
	};
}
