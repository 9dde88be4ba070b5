import type { TextRange } from "../archiveQuery";
import { buildLookAlikePattern, escapePattern, hasSkeletonTrigram } from "./lookAlikes";

/** The shorter a term, the more other words are close to it. Lengths count letters and digits. */
const MIN_LOOK_ALIKE_LENGTH = 3;
const MIN_PREFIX_LENGTH = 4;
const MIN_INFIX_LENGTH = 5;
const MIN_SPLIT_WORD_LENGTH = 4;
const MIN_SPLIT_NUMBER_LENGTH = 6;
/** Applies to the longer of the term and the word that it matches. */
const MIN_EDIT_LENGTH = 6;
const MAX_EDIT_LENGTH = 30;
/** An edit needs this many correct characters after it before the word may continue. */
const MIN_SUFFIX_LENGTH = 2;

/** Alphabets that separate words. Cheaper to compile on each keystroke than `\p{L}`. */
const WORD_CHARACTER = "[0-9a-z\\u00F8-\\u1FFF\\uAC00-\\uD7A3]";
const WORD_START = `(?<!${WORD_CHARACTER})`;
const WORD_END = `(?!${WORD_CHARACTER})`;
const WORD_GAP = "(?:-? {1,2}|['.-])?";
const NUMBER_GAP = "[ -]?";

const LETTER = /[\p{L}\p{M}]/u;
const DIGIT = /\p{N}/u;
const INNER_PUNCTUATION = /(?<=\p{L})['.-](?=[\p{L}\p{N}])/gu;

interface Variant {
	pattern: string;
	fragments: string[];
}

export interface CloseMatcher {
	/** A close match contains every fragment, or a look-alike of it, of at least one of these sets. */
	fragmentSets: string[][];
	findRanges(normalizedText: string): TextRange[];
}

function countAlphanumerics(word: string): number {
	return Array.from(word).filter((character) => LETTER.test(character) || DIGIT.test(character))
		.length;
}

function listLookAlikePatterns(word: string): string[] {
	const length = countAlphanumerics(word);
	const hasDigit = DIGIT.test(word);
	const start = hasDigit || length < MIN_INFIX_LENGTH ? WORD_START : "";
	const end = hasDigit || length < MIN_PREFIX_LENGTH ? WORD_END : "";
	const patterns = [start + buildLookAlikePattern(word) + end];
	if (length >= (hasDigit ? MIN_SPLIT_NUMBER_LENGTH : MIN_SPLIT_WORD_LENGTH)) {
		const gap = hasDigit ? NUMBER_GAP : WORD_GAP;
		patterns.push(WORD_START + buildLookAlikePattern(word, gap) + WORD_END);
	}
	return patterns;
}

function createEditVariant(fragments: string[], gap: string, suffixLength: number): Variant {
	const patterns = fragments.map((fragment) =>
		hasSkeletonTrigram(fragment) ? buildLookAlikePattern(fragment) : escapePattern(fragment),
	);
	return {
		pattern: patterns.join(gap) + (suffixLength < MIN_SUFFIX_LENGTH ? WORD_END : ""),
		fragments: fragments.filter((fragment) => fragment !== ""),
	};
}

/** One extra, wrong, missing or transposed letter. A word with a digit is a code, and has none. */
function listEditVariants(word: string): Variant[] {
	const length = countAlphanumerics(word);
	if (DIGIT.test(word) || length + 1 < MIN_EDIT_LENGTH || word.length > MAX_EDIT_LENGTH) return [];

	const characters = Array.from(word);
	return characters.flatMap((character, index) => {
		if (!LETTER.test(character)) return [];
		const prefix = characters.slice(0, index).join("");
		const suffix = characters.slice(index + 1).join("");
		const variants: Variant[] = [];
		if (index > 0) {
			variants.push(createEditVariant([prefix, character + suffix], WORD_CHARACTER, suffix.length));
		}
		if (length < MIN_EDIT_LENGTH) return variants;
		variants.push(createEditVariant([prefix, suffix], `${WORD_CHARACTER}?`, suffix.length));
		const next = characters[index + 1] ?? "";
		if (LETTER.test(next) && next !== character) {
			const rest = suffix.slice(next.length);
			variants.push(createEditVariant([prefix + next + character + rest], "", rest.length));
		}
		return variants;
	});
}

/** Null when `term` is too short to have close matches. */
export function createCloseMatcher(term: string): CloseMatcher | null {
	const word = term.replace(INNER_PUNCTUATION, "");
	if (countAlphanumerics(word) < MIN_LOOK_ALIKE_LENGTH || !hasSkeletonTrigram(word)) return null;

	const editVariants = listEditVariants(word);
	const patterns = listLookAlikePatterns(word);
	if (editVariants.length > 0) {
		patterns.push(`${WORD_START}(?:${editVariants.map(({ pattern }) => pattern).join("|")})`);
	}
	const expression = new RegExp(patterns.join("|"), "gu");
	// Keeps "100" from matching "loo", and "boss" from matching "8055".
	const requiredCharacter = LETTER.test(word) ? LETTER : DIGIT;

	return {
		fragmentSets: [[word], ...editVariants.map(({ fragments }) => fragments)],
		findRanges(normalizedText) {
			const ranges: TextRange[] = [];
			// `matchAll` would copy and recompile the expression for each text.
			let match = expression.exec(normalizedText);
			for (; match; match = expression.exec(normalizedText)) {
				if (!requiredCharacter.test(match[0])) continue;
				ranges.push({ start: match.index, end: expression.lastIndex });
			}
			return ranges;
		},
	};
}
