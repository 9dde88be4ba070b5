import type { ArchiveFilter } from "@/domain/archiveQuery";
import type { Category, Tag } from "@/domain/models";

/** Drops the category and tags that no longer exist. Returns `filter` itself when all do. */
export function pruneFilter(
	filter: ArchiveFilter,
	categories: readonly Category[],
	tags: readonly Tag[],
): ArchiveFilter {
	const { category } = filter;
	const isCategoryMissing =
		category.kind === "category" && !categories.some(({ id }) => id === category.categoryId);
	const tagIds = filter.tagIds.filter((tagId) => tags.some(({ id }) => id === tagId));
	if (!isCategoryMissing && tagIds.length === filter.tagIds.length) return filter;
	return { category: isCategoryMissing ? { kind: "all" } : category, tagIds };
}
