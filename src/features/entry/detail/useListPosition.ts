import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ArchiveQuery, ListPosition } from "@/domain/archiveQuery";
import { useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";

/** An entry that an edit has removed from the list keeps its last position, so stepping goes on. */
export function useListPosition(query: ArchiveQuery, entryId: string): ListPosition | null {
	const { search } = useServices();
	const { data } = useQuery({
		queryKey: [ARCHIVE_KEY, "listPosition", query, entryId],
		queryFn: async ({ client, queryKey }) =>
			(await search.getListPosition(query, entryId)) ??
			client.getQueryData<ListPosition | null>(queryKey) ??
			null,
		placeholderData: keepPreviousData,
	});
	return data ?? null;
}
