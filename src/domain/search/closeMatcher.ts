import type { TextRange } from "../archiveQuery";
import { countCodePoints } from "../text/characters";
import { findPatternRanges } from "./findPatternRanges";
import {
	buildLookAlikePattern,
	createSkeleton,
	hasLookAlikes,
	listSkeletonSpellings,
} from "./lookAlikes";
import { createEditMatcher, WORD_CHARACTER } from "./singleEdits";
import { createSplitKey, MIN_SPLIT_KEY_LENGTH } from "./splitKeys";

/** The shorter a term, the more other words are close to it. Lengths count letters and digits. */
const MIN_LOOK_ALIKE_LENGTH = 3;
const MIN_PREFIX_LENGTH = 4;
const MIN_INFIX_LENGTH = 5;
const MIN_SPLIT_WORD_LENGTH = 4;
const MIN_SPLIT_NUMBER_LENGTH = 6;

const WORD_START = `(?<!${WORD_CHARACTER})`;
const WORD_END = `(?!${WORD_CHARACTER})`;
const WORD_GAP = "(?:-? {1,2}|['.-])?";
const NUMBER_GAP = "[ -]?";

const LETTER = /\p{L}/u;
const DIGIT = /\p{N}/u;
const ALPHANUMERICS = /[\p{L}\p{M}\p{N}]/gu;
const INNER_PUNCTUATION = /(?<=\p{L})['.-](?=[\p{L}\p{N}])/gu;

/** A run of these is a phrase, not a split word: "me at" is not "meat". */
const STOP_WORDS = new Set(
	"a am an and as at be by do for go he i if in is it me my no not of on or so the to up us we".split(
		" ",
	),
);

export interface CloseMatcher {
	/** A matching text has one of `spellings` in the skeleton of a word, or one of `keys`. */
	spellings: string[];
	/** See `listSplitKeys` and `listEditKeys`. */
	keys: string[];
	findRanges(normalizedText: string): TextRange[];
}

function hasLength(skeleton: string, minLength: number): boolean {
	return countCodePoints(skeleton) >= minLength;
}

function buildMisreadingExpression(word: string, length: number): RegExp {
	const hasDigit = DIGIT.test(word);
	const start = hasDigit || length < MIN_INFIX_LENGTH ? WORD_START : "";
	const end = hasDigit || length < MIN_PREFIX_LENGTH ? WORD_END : "";
	const patterns = [start + buildLookAlikePattern(word) + end];
	const isNumber = !LETTER.test(word);
	if (length >= (isNumber ? MIN_SPLIT_NUMBER_LENGTH : MIN_SPLIT_WORD_LENGTH)) {
		const gap = hasDigit ? NUMBER_GAP : WORD_GAP;
		patterns.push(WORD_START + buildLookAlikePattern(word, gap) + WORD_END);
	}
	return new RegExp(patterns.join("|"), "gu");
}

function isPlausibleMisreading(word: string, matchedText: string): boolean {
	// "100" is not "loo", and "boss" is not "8055".
	if (!(LETTER.test(word) ? LETTER : DIGIT).test(matchedText)) return false;
	const parts = matchedText.split(" ");
	const skeleton = createSkeleton(matchedText);
	if (parts.length === 1) return hasLength(skeleton, MIN_LOOK_ALIKE_LENGTH);
	return hasLength(skeleton, MIN_SPLIT_KEY_LENGTH) && !parts.every((part) => STOP_WORDS.has(part));
}

/** Matches look-alikes, split words and single edits. Null when `term` can have none. */
export function createCloseMatcher(term: string): CloseMatcher | null {
	const word = term.replace(INNER_PUNCTUATION, "");
	const length = word.match(ALPHANUMERICS)?.length ?? 0;
	if (length < (hasLookAlikes(word) ? MIN_LOOK_ALIKE_LENGTH : MIN_SPLIT_WORD_LENGTH)) return null;

	const expression = buildMisreadingExpression(word, length);
	const editMatcher = createEditMatcher(word);
	const spellings = listSkeletonSpellings(word).filter((spelling) =>
		hasLength(spelling, MIN_LOOK_ALIKE_LENGTH),
	);
	const splitKeys = spellings
		.filter((spelling) => hasLength(spelling, MIN_SPLIT_KEY_LENGTH))
		.map(createSplitKey);

	return {
		spellings,
		keys: [...splitKeys, ...(editMatcher?.keys ?? [])],
		findRanges: (normalizedText) => [
			...findPatternRanges(expression, normalizedText, (text) => isPlausibleMisreading(word, text)),
			...(editMatcher?.findRanges(normalizedText) ?? []),
		],
	};
}
