import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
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
	const { data, fetchNextPage, fetchPreviousPage } = useInfiniteQuery({
		queryKey: [ARCHIVE_KEY, "grid", filter, startCursor],
		queryFn: ({ pageParam }) => browse.getGridPage(filter, pageParam),
		initialPageParam: startCursor,
		getNextPageParam: (page) => page.olderCursor,
		getPreviousPageParam: (page) => page.newerCursor,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});

	const firstCursor = data?.pageParams[0] as GridCursor | null | undefined;
	const isFirstMonthComplete = firstCursor?.direction !== "newer" || !data?.pages[0].newerCursor;
	const entries = data?.pages.flatMap((page) => page.entries);
	return {
		items: entries && createGridItems(entries, isFirstMonthComplete),
		loadOlderPage: () => fetchNextPage({ cancelRefetch: false }),
		loadNewerPage: () => fetchPreviousPage({ cancelRefetch: false }),
	};
}
