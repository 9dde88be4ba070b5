import type { Box, WordBox } from "../models";
import { findMatchedRanges } from "./findHighlightRanges";
import { parseSearchTerms } from "./parseSearchTerms";
import { createCloseTermMatcher, type TermMatcher } from "./termMatcher";

export function findMatchedBoxes(
	wordBoxes: readonly WordBox[],
	matchers: readonly TermMatcher[],
): Box[] {
	// Matching the joined words lets a split word highlight each of its boxes.
	const ranges = findMatchedRanges(wordBoxes.map(({ text }) => text).join(" "), matchers);
	const boxes: Box[] = [];
	let rangeIndex = 0;
	let wordStart = 0;
	for (const { text, x, y, width, height } of wordBoxes) {
		while (rangeIndex < ranges.length && ranges[rangeIndex].end <= wordStart) rangeIndex++;
		if (rangeIndex === ranges.length) break;
		if (ranges[rangeIndex].start < wordStart + text.length) boxes.push({ x, y, width, height });
		wordStart += text.length + 1;
	}
	return boxes;
}

/** The boxes of the words that match a word of `queryText` exactly or closely. */
export function findHighlightBoxes(wordBoxes: readonly WordBox[], queryText: string): Box[] {
	return findMatchedBoxes(wordBoxes, parseSearchTerms(queryText).map(createCloseTermMatcher));
}
