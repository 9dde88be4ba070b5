import type { HighlightedText, TextRange } from "../archiveQuery";

/** In UTF-16 code units. A result row shows two lines, and the first match must be in them. */
const MAX_LEADING_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 120;

const ELLIPSIS = "…";
const CONTINUATION = /[\p{M}\p{Cs}\u200D]/u;

/** Moves `index` forward until it does not split a surrogate pair or detach a mark. */
function findCharacterBoundary(text: string, index: number): number {
	const isHighSurrogate = (unit: string): boolean => unit >= "\uD800" && unit <= "\uDBFF";
	let boundary = index;
	while (CONTINUATION.test(text.charAt(boundary)) && !isHighSurrogate(text[boundary])) boundary++;
	return boundary;
}

function findSnippetStart(text: string, matchStart: number): number {
	const earliestStart = matchStart - MAX_LEADING_LENGTH;
	if (earliestStart <= 0) return 0;
	const wordOffset = text.slice(earliestStart - 1, matchStart + 1).search(/\s\S/);
	if (wordOffset >= 0) return earliestStart + wordOffset;
	return Math.min(findCharacterBoundary(text, earliestStart), matchStart);
}

function collapseWhiteSpace(text: string): string {
	return text.replace(/\s{2,}|[^\S ]/g, (run) => (run.includes("\n") ? " · " : " "));
}

/** One line of `text` around the first of `ranges`, or its beginning when there is none. */
export function createSnippet(text: string, ranges: readonly TextRange[]): HighlightedText {
	const start = findSnippetStart(text, ranges[0]?.start ?? 0);
	const end = findCharacterBoundary(text, Math.min(start + MAX_SNIPPET_LENGTH, text.length));
	const snippet: HighlightedText = { text: start > 0 ? ELLIPSIS : "", ranges: [] };

	let position = start;
	for (const range of ranges) {
		if (range.start >= end) break;
		snippet.text += collapseWhiteSpace(text.slice(position, range.start));
		position = Math.min(range.end, end);
		const highlightStart = snippet.text.length;
		snippet.text += collapseWhiteSpace(text.slice(range.start, position));
		snippet.ranges.push({ start: highlightStart, end: snippet.text.length });
	}
	snippet.text += collapseWhiteSpace(text.slice(position, end).trimEnd());
	if (end < text.length) snippet.text += ELLIPSIS;
	return snippet;
}
