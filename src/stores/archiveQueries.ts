import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ArchiveFilter, EMPTY_FILTER } from "@/domain/archiveQuery";
import type { Category, Tag, WithEntryCount } from "@/domain/models";
import { useServices } from "./appContext";
import { ARCHIVE_KEY } from "./queryClient";

// Each hook returns undefined until its first read completes.

export function useCategories(): WithEntryCount<Category>[] | undefined {
	const { categories } = useServices();
	return useQuery({
		queryKey: [ARCHIVE_KEY, "categories"],
		queryFn: () => categories.listCategories(),
	}).data;
}

export function useTags(): WithEntryCount<Tag>[] | undefined {
	const { tags } = useServices();
	return useQuery({ queryKey: [ARCHIVE_KEY, "tags"], queryFn: () => tags.listTags() }).data;
}

export function useEntryCount(filter: ArchiveFilter = EMPTY_FILTER): number | undefined {
	const { browse } = useServices();
	return useQuery({
		queryKey: [ARCHIVE_KEY, "entryCount", filter],
		queryFn: () => browse.countEntries(filter),
		placeholderData: keepPreviousData,
	}).data;
}
