import { createSkeleton, hasSkeletonTrigram, TRIGRAM_LENGTH } from "@/domain/search/lookAlikes";

/**
 * The tokens of `search_text_index`. FTS5's own trigram tokenizer cannot find one or two
 * characters, so the grams are made here: trigrams of the skeleton, and the text's own unigrams
 * and bigrams. A change to them, or to normalisation, needs a migration that rebuilds the index.
 */
export type TextScope = "anywhere" | "title";

/** An upper-case letter cannot occur in normalised text, and FTS5 folds only ASCII ones. */
const TOKEN_PREFIX: Record<TextScope, string> = { anywhere: "", title: "Ŧ" };

export interface SearchDocument {
	recencyKey: number;
	title: string;
	body: string;
}

function collectGrams(normalizedText: string): Set<string> {
	const grams = new Set<string>();
	let previous = "";
	for (const character of normalizedText) {
		if (character !== " ") grams.add(character).add(previous + character);
		previous = character === " " ? "" : character;
	}
	const skeleton = Array.from(createSkeleton(normalizedText));
	for (let index = 0; index + TRIGRAM_LENGTH <= skeleton.length; index++) {
		grams.add(skeleton[index] + skeleton[index + 1] + skeleton[index + 2]);
	}
	return grams;
}

export function createDocumentTokens({ title, body }: SearchDocument): string {
	const titleTokens = Array.from(collectGrams(title), (gram) => TOKEN_PREFIX.title + gram);
	return [...collectGrams(`${title} ${body}`), ...titleTokens].join(" ");
}

/** Each gram costs an index seek, so neighbours overlap by one character only. */
function listCoveringGrams(text: string, gramLength: number): string[] {
	const characters = Array.from(text);
	const lastStart = Math.max(characters.length - gramLength, 0);
	const starts = [lastStart];
	for (let start = 0; start < lastStart; start += gramLength - 1) starts.push(start);
	return starts.map((start) => characters.slice(start, start + gramLength).join(""));
}

export function joinExpressions(expressions: readonly string[], operator: "AND" | "OR"): string {
	return `(${[...new Set(expressions)].join(` ${operator} `)})`;
}

/** An FTS5 expression that selects at least the documents that contain all of `fragments`. */
export function buildFragmentExpression(fragments: readonly string[], scope: TextScope): string {
	const grams = fragments.flatMap((fragment) =>
		hasSkeletonTrigram(fragment)
			? listCoveringGrams(createSkeleton(fragment), TRIGRAM_LENGTH)
			: listCoveringGrams(fragment, 2),
	);
	const phrases = grams.map((gram) => `"${TOKEN_PREFIX[scope]}${gram.replaceAll('"', '""')}"`);
	return joinExpressions(phrases, "AND");
}
