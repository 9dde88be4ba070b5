import type { TextRange } from "../archiveQuery";
import { mapToOriginalRanges, normalizeSearchText } from "./normalizeSearchText";
import { parseSearchTerms } from "./parseSearchTerms";
import { createCloseTermMatcher, findTermRanges, type TermMatcher } from "./termMatcher";

function mergeRanges(ranges: TextRange[]): TextRange[] {
	const mergedRanges: TextRange[] = [];
	for (const range of ranges.sort((first, second) => first.start - second.start)) {
		const previous = mergedRanges.at(-1);
		if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
		else mergedRanges.push(range);
	}
	return mergedRanges;
}

export function findMatchedRanges(text: string, matchers: readonly TermMatcher[]): TextRange[] {
	const normalizedText = normalizeSearchText(text);
	let ranges: TextRange[] = [];
	for (const matcher of matchers) ranges = ranges.concat(findTermRanges(normalizedText, matcher));
	return mergeRanges(mapToOriginalRanges(text, ranges));
}

/** The sorted, disjoint ranges of `text` that match a word of `queryText` exactly or closely. */
export function findHighlightRanges(text: string, queryText: string): TextRange[] {
	return findMatchedRanges(text, parseSearchTerms(queryText).map(createCloseTermMatcher));
}
