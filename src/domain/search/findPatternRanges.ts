import type { TextRange } from "../archiveQuery";

/** `expression` must have the g flag. `matchAll` would copy and recompile it for each text. */
export function findPatternRanges(
	expression: RegExp,
	text: string,
	isAccepted: (matchedText: string, start: number) => boolean,
): TextRange[] {
	const ranges: TextRange[] = [];
	for (let match = expression.exec(text); match; match = expression.exec(text)) {
		const { 0: matchedText, index: start } = match;
		if (isAccepted(matchedText, start)) ranges.push({ start, end: start + matchedText.length });
	}
	return ranges;
}
