import type { ArchiveFilter, ArchiveQuery } from "@/domain/archiveQuery";
import type { EntryDetail } from "@/domain/models";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import { parseSearchTerms } from "@/domain/search/parseSearchTerms";
import { createCloseTermMatcher, isTextMatched } from "@/domain/search/termMatcher";

export interface ExpectedMatches {
	exactIds: string[];
	closeIds: string[];
}

function passesFilter({ categoryId, tags }: EntryDetail, filter: ArchiveFilter): boolean {
	const { category, tagIds } = filter;
	const expectedId = category.kind === "category" ? category.categoryId : null;
	return (
		(category.kind === "all" || categoryId === expectedId) &&
		tagIds.every((tagId) => tags.some(({ id }) => id === tagId))
	);
}

/** The search rules without an index. `entries` are newest first. */
export function searchNaively(
	entries: readonly EntryDetail[],
	{ text, filter }: ArchiveQuery,
): ExpectedMatches {
	const matchers = parseSearchTerms(text).map(createCloseTermMatcher);
	const outcomes = entries
		.filter((entry) => passesFilter(entry, filter))
		.map(({ id, title, ocrText, category, tags }) => {
			const fields = [
				title,
				ocrText,
				category?.name ?? "",
				...tags.map(({ name }) => `#${name}`),
			].map(normalizeSearchText);
			return {
				id,
				isExact: matchers.every(({ term }) => fields.some((field) => field.includes(term))),
				isClose: matchers.every((matcher) => fields.some((field) => isTextMatched(field, matcher))),
				exactScore: matchers.filter(({ term }) => fields[0].includes(term)).length,
				closeScore: Number(matchers.some((matcher) => isTextMatched(fields[0], matcher))),
			};
		});
	return {
		exactIds: outcomes
			.filter(({ isExact }) => isExact)
			.sort((first, second) => second.exactScore - first.exactScore)
			.map(({ id }) => id),
		closeIds: outcomes
			.filter(({ isExact, isClose }) => isClose && !isExact)
			.sort((first, second) => second.closeScore - first.closeScore)
			.map(({ id }) => id),
	};
}
