import type { MatchedEntry } from "@/database/search/entrySummaryRepository";
import type { SearchResult } from "@/domain/archiveQuery";
import { createSnippet } from "@/domain/search/createSnippet";
import { findMatchedBoxes } from "@/domain/search/findHighlightBoxes";
import { findMatchedRanges } from "@/domain/search/findHighlightRanges";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import {
	createCloseTermMatcher,
	isTagMatched,
	isTextMatched,
	type TermMatcher,
} from "@/domain/search/termMatcher";

/** Works out why `entry` matched. */
export function createSearchResult(
	{ summary, ocrText, ocrEdited, wordBoxes }: MatchedEntry,
	matchers: readonly TermMatcher[],
): SearchResult {
	const categoryName = normalizeSearchText(summary.category?.name ?? "");
	// After the user corrects the text, the boxes still hold the misread words.
	const boxMatchers = ocrEdited
		? matchers.map(({ term }) => createCloseTermMatcher(term))
		: matchers;
	return {
		entry: summary,
		titleRanges: findMatchedRanges(summary.title, matchers),
		snippet: createSnippet(ocrText, findMatchedRanges(ocrText, matchers)),
		boxes: findMatchedBoxes(wordBoxes, boxMatchers),
		matchedTagNames: summary.tagNames.filter((name) =>
			matchers.some((matcher) => isTagMatched(normalizeSearchText(name), matcher)),
		),
		isCategoryMatched: matchers.some((matcher) => isTextMatched(categoryName, matcher)),
	};
}
