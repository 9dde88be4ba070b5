const ZERO_WIDTH_JOINER = "\u200D";
const EXTENDING_CHARACTER = /\p{M}|\u200D|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]/u;
const REGIONAL_INDICATOR = /[\u{1F1E6}-\u{1F1FF}]/u;

export function countCodePoints(text: string): number {
	return Array.from(text).length;
}

/** A flag is a pair of regional indicators, so the second of each pair continues it. */
function isSecondHalfOfFlag(codePoints: string[], index: number): boolean {
	let runStart = index;
	while (runStart > 0 && REGIONAL_INDICATOR.test(codePoints[runStart - 1])) runStart--;
	return REGIONAL_INDICATOR.test(codePoints[index]) && (index - runStart) % 2 === 1;
}

function continuesCharacter(codePoints: string[], index: number): boolean {
	return (
		EXTENDING_CHARACTER.test(codePoints[index]) ||
		codePoints[index - 1] === ZERO_WIDTH_JOINER ||
		isSecondHalfOfFlag(codePoints, index)
	);
}

/** Cuts `text` to `maxLength` code points without splitting an accented letter, emoji or flag. */
export function truncateText(text: string, maxLength: number): string {
	const codePoints = Array.from(text);
	if (codePoints.length <= maxLength) return text;
	let end = maxLength;
	while (end > 0 && continuesCharacter(codePoints, end)) end--;
	return codePoints.slice(0, end).join("");
}
