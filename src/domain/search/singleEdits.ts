import type { TextRange } from "../archiveQuery";
import { findPatternRanges } from "./findPatternRanges";
import { createSkeleton } from "./lookAlikes";

/** The longer of two words must have this many letters for an edit between them to count. */
const MIN_EDIT_LENGTH = 6;

/** The text's word may be longer than the term when this many correct letters follow the edit. */
const MIN_SUFFIX_LENGTH = 2;

/** The scripts that separate words. Cheaper to compile on each keystroke than `\p{L}`. */
export const WORD_CHARACTER = "[0-9a-z\\u00F8-\\u1FFF\\uAC00-\\uD7A3]";

const LONG_WORD = `${WORD_CHARACTER}{${MIN_EDIT_LENGTH - 1},}`;
const LONG_WORDS = new RegExp(LONG_WORD, "g");
/** A term with a digit is a number or a code: one that differs means something else. */
const EDITABLE_TERM = new RegExp(`^(#?)(?!.*[0-9])(${LONG_WORD})$`);

export interface EditMatcher {
	/** Every match has one of these among the `listEditKeys` of its text. */
	keys: string[];
	findRanges(normalizedText: string): TextRange[];
}

/**
 * The symmetric delete method: when two words are one edit apart, deleting one letter from the
 * first `MIN_EDIT_LENGTH` of each gives them a key in common.
 */
export function listEditKeys(normalizedText: string): string[] {
	const keys: string[] = [];
	for (const word of normalizedText.match(LONG_WORDS) ?? []) {
		const prefix = createSkeleton(word.slice(0, MIN_EDIT_LENGTH));
		const firstIndex = prefix.length < MIN_EDIT_LENGTH ? prefix.length : 0;
		for (let index = firstIndex; index < MIN_EDIT_LENGTH; index++) {
			keys.push(prefix.slice(0, index) + prefix.slice(index + 1));
		}
	}
	return keys;
}

/** Whether `word` is `term` with one extra, wrong, missing or transposed letter. */
function isOneEditApart(term: string, word: string): boolean {
	let index = 0;
	while (index < term.length && term[index] === word[index]) index++;
	if (index === term.length) return false;

	const isAligned = (termOffset: number, wordOffset: number): boolean => {
		const suffix = term.slice(index + termOffset);
		const rest = word.slice(index + wordOffset);
		return suffix.length < MIN_SUFFIX_LENGTH ? rest === suffix : rest.startsWith(suffix);
	};
	if (isAligned(0, 1)) return true;
	if (term.length < MIN_EDIT_LENGTH) return false;
	const isTransposed = term[index] === word[index + 1] && term[index + 1] === word[index];
	return isAligned(1, 1) || isAligned(1, 0) || (isTransposed && isAligned(2, 2));
}

/** Null unless `term` is a long word or a long tag name with its "#". */
export function createEditMatcher(term: string): EditMatcher | null {
	const [, hash, letters] = term.match(EDITABLE_TERM) ?? [];
	if (!letters) return null;
	const skeleton = createSkeleton(letters);
	// A shorter word is more than one edit away, and making its skeleton is the costly step.
	const minWordLength = Math.max(MIN_EDIT_LENGTH, letters.length) - 1;
	const candidateWords = new RegExp(`${WORD_CHARACTER}{${minWordLength},}`, "g");

	return {
		keys: listEditKeys(letters),
		findRanges: (normalizedText) =>
			findPatternRanges(
				candidateWords,
				normalizedText,
				(word, start) =>
					normalizedText.endsWith(hash, start) && isOneEditApart(skeleton, createSkeleton(word)),
			),
	};
}
