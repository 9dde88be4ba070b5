import type { TextRange } from "../archiveQuery";
import { type CloseMatcher, createCloseMatcher } from "./closeMatcher";

export interface TermMatcher {
	term: string;
	/** Null when only exact matches count. */
	closeMatcher: CloseMatcher | null;
}

export function createExactTermMatcher(term: string): TermMatcher {
	return { term, closeMatcher: null };
}

export function createCloseTermMatcher(term: string): TermMatcher {
	return { term, closeMatcher: createCloseMatcher(term) };
}

/** The term's exact occurrences, or its close matches when there is none. */
export function findTermRanges(
	normalizedText: string,
	{ term, closeMatcher }: TermMatcher,
): TextRange[] {
	const ranges: TextRange[] = [];
	let start = normalizedText.indexOf(term);
	for (; start >= 0; start = normalizedText.indexOf(term, start + term.length)) {
		ranges.push({ start, end: start + term.length });
	}
	return ranges.length === 0 && closeMatcher ? closeMatcher.findRanges(normalizedText) : ranges;
}

export function isTextMatched(
	normalizedText: string,
	{ term, closeMatcher }: TermMatcher,
): boolean {
	return (
		normalizedText.includes(term) || (closeMatcher?.findRanges(normalizedText).length ?? 0) > 0
	);
}

/** A tag is matched as it is shown, with its "#", though "#" alone matches no tag. */
export function isTagMatched(normalizedName: string, matcher: TermMatcher): boolean {
	return isTextMatched(matcher.term === "#" ? normalizedName : `#${normalizedName}`, matcher);
}
