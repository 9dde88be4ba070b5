import { createSkeleton } from "./lookAlikes";
import { WORD_CHARACTER } from "./singleEdits";

export const MIN_SPLIT_KEY_LENGTH = 4;
const MAX_SPLIT_KEY_LENGTH = 5;

/** Captures the next characters at each word start, across the gaps that a split word can have. */
const WORD_STARTS = new RegExp(
	`(?<!${WORD_CHARACTER})(?=((?:[^ '.-][ '.-]*){${MIN_SPLIT_KEY_LENGTH},${MAX_SPLIT_KEY_LENGTH}}))[^ ]`,
	"gu",
);

function takeCodePoints(text: string, count: number): string {
	return Array.from(text).slice(0, count).join("");
}

/** The key that a text has when the word with `skeleton` starts in it, split or not. */
export function createSplitKey(skeleton: string): string {
	return takeCodePoints(skeleton, MAX_SPLIT_KEY_LENGTH);
}

/** "dent" and "dentl" for the first word of "den tist", and so on for each word. */
export function listSplitKeys(normalizedText: string): string[] {
	const keys: string[] = [];
	for (const match of normalizedText.matchAll(WORD_STARTS)) {
		const skeleton = createSkeleton(match[1]);
		keys.push(skeleton, takeCodePoints(skeleton, MIN_SPLIT_KEY_LENGTH));
	}
	return keys;
}
