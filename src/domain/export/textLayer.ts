import type { Entry, WordBox } from "../models";

const ROW_LENGTH = 120;
const MAX_ROW_HEIGHT = 0.02;
/** Up to `ROW_LENGTH` characters, ending at a space where there is one. */
const ROW_PATTERN = new RegExp(`\\S.{0,${ROW_LENGTH - 1}}(?= |$)|\\S{${ROW_LENGTH}}`, "gu");

/** Lays `words` out in small rows that end at the bottom of the image. */
function arrangeInRows(words: readonly string[]): WordBox[] {
	const rows = words.join(" ").match(ROW_PATTERN) ?? [];
	const height = Math.min(MAX_ROW_HEIGHT, 1 / rows.length);
	return rows.map((text, index) => ({
		text,
		x: 0,
		y: 1 - (rows.length - index) * height,
		width: Math.min(1, text.length / ROW_LENGTH),
		height,
	}));
}

/**
 * Positions every word of `ocrText` on the image. The user may have edited the text since
 * `wordBoxes` were recognised: a word that was removed is left out, and one that was added is kept.
 */
export function createTextLayer({
	ocrText,
	wordBoxes,
}: Pick<Entry, "ocrText" | "wordBoxes">): WordBox[] {
	const words: string[] = ocrText.match(/\S+/g) ?? [];
	const unmatchedCounts = new Map<string, number>();
	for (const word of words) unmatchedCounts.set(word, (unmatchedCounts.get(word) ?? 0) + 1);

	function takeWord(word: string): boolean {
		const count = unmatchedCounts.get(word) ?? 0;
		if (count > 0) unmatchedCounts.set(word, count - 1);
		return count > 0;
	}

	const staleBoxes = new Set(wordBoxes.filter(({ text }) => !takeWord(text)));
	const addedWords = words.filter(takeWord);

	// Equal counts mean word-for-word corrections, which keep their positions.
	if (addedWords.length === staleBoxes.size) {
		let addedIndex = 0;
		return wordBoxes.map((box) =>
			staleBoxes.has(box) ? { ...box, text: addedWords[addedIndex++] } : box,
		);
	}
	return [...wordBoxes.filter((box) => !staleBoxes.has(box)), ...arrangeInRows(addedWords)];
}
