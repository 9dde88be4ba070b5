/** The Unicode blocks of Hebrew, Arabic and the other right-to-left scripts. */
const RTL_CHARACTER =
	/[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
/** A number or a Latin word, which reads from left to right in any text, or one other character. */
const DIRECTIONAL_UNIT = /[\p{N}a-zA-Z](?:[.,:/-]?[\p{N}a-zA-Z])*|./gu;

export function containsRightToLeftText(text: string): boolean {
	return RTL_CHARACTER.test(text);
}

/** A paragraph takes the direction of its first letter. */
export function isRightToLeftParagraph(paragraph: string): boolean {
	return containsRightToLeftText(paragraph.match(/\p{L}/u)?.[0] ?? "");
}

/** A PDF stores characters from left to right, and readers reverse right-to-left words again. */
export function convertToVisualOrder(word: string): string {
	if (!containsRightToLeftText(word)) return word;
	return (word.match(DIRECTIONAL_UNIT) ?? []).reverse().join("");
}
