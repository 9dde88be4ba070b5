import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { EntryDetail } from "@/domain/models";
import { useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";

/**
 * Undefined until the first read completes, and null when the entry does not exist.
 * After `entryId` changes, it returns the previous entry until the new one is read.
 */
export function useEntry(entryId: string): EntryDetail | null | undefined {
	const { entries } = useServices();
	return useQuery({
		queryKey: [ARCHIVE_KEY, "entry", entryId],
		queryFn: () => entries.getEntry(entryId),
		placeholderData: keepPreviousData,
	}).data;
}
