import { keepPreviousData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import type { ArchiveFilter, GridCursor } from "@/domain/archiveQuery";
import { useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { createGridItems, type GridItem } from "../gridItems";

interface GridItems {
	/** Undefined until the first page is read. */
	items: GridItem[] | undefined;
	loadOlderPage(): void;
	loadNewerPage(): void;
}

export function useGridItems(filter: ArchiveFilter, startCursor: GridCursor | null): GridItems {
	const { browse } = useServices();
	const queryClient = useQueryClient();
	const queryKey = [ARCHIVE_KEY, "grid", filter, startCursor];
	const { data, fetchNextPage, fetchPreviousPage } = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => browse.getGridPage(filter, pageParam),
		initialPageParam: startCursor,
		getNextPageParam: (page) => page.olderCursor,
		getPreviousPageParam: (page) => page.newerCursor,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});

	/**
	 * The list requests each edge only once, and a request made during another fetch merely joins
	 * that fetch. So it is repeated afterwards.
	 */
	async function loadPage(fetchPage: typeof fetchNextPage): Promise<void> {
		if (queryClient.isFetching({ queryKey }) > 0) await fetchPage({ cancelRefetch: false });
		await fetchPage({ cancelRefetch: false });
	}

	const firstCursor = data?.pageParams[0] as GridCursor | null | undefined;
	const isFirstMonthComplete = firstCursor?.direction !== "newer" || !data?.pages[0].newerCursor;
	const entries = data?.pages.flatMap((page) => page.entries);
	return {
		items: entries && createGridItems(entries, isFirstMonthComplete),
		loadOlderPage: () => loadPage(fetchNextPage),
		loadNewerPage: () => loadPage(fetchPreviousPage),
	};
}
