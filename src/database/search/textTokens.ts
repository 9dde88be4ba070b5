/**
 * The tokens of `search_text_index`. FTS5's own trigram tokenizer finds neither one or two
 * characters nor a misreading, so they are made here: each word's unigrams and bigrams, the
 * trigrams and 4-grams of its skeleton, and the keys of split words and single edits.
 * A change to them, or to normalisation, needs a migration that rebuilds the index.
 */
import { createSkeleton } from "@/domain/search/lookAlikes";
import { listEditKeys } from "@/domain/search/singleEdits";
import { listSplitKeys } from "@/domain/search/splitKeys";
import type { TermMatcher } from "@/domain/search/termMatcher";
import { countCodePoints } from "@/domain/text/characters";

export type TextScope = "anywhere" | "title";

/** An upper-case letter cannot occur in normalised text, and FTS5 folds only ASCII ones. */
const TOKEN_PREFIX: Record<TextScope, string> = { anywhere: "", title: "Ŧ" };

export interface SearchDocument {
	recencyKey: number;
	title: string;
	body: string;
}

function addWordGrams(tokens: Set<string>, word: string): void {
	let previous = "";
	for (const character of word) {
		tokens.add(character).add(previous + character);
		previous = character;
	}
	const skeleton = Array.from(createSkeleton(word));
	for (let index = 2; index < skeleton.length; index++) {
		const trigram = skeleton[index - 2] + skeleton[index - 1] + skeleton[index];
		tokens.add(trigram).add(trigram + (skeleton[index + 1] ?? ""));
	}
}

function listTokens(normalizedText: string): string[] {
	const tokens = new Set(listEditKeys(normalizedText).concat(listSplitKeys(normalizedText)));
	for (const word of new Set(normalizedText.split(" "))) addWordGrams(tokens, word);
	return Array.from(tokens);
}

export function createDocumentTokens({ title, body }: SearchDocument): string {
	const titleTokens = listTokens(title).map((token) => TOKEN_PREFIX.title + token);
	return listTokens(`${title} ${body}`).concat(titleTokens).join(" ");
}

/** The first and the last gram. Each further one would cost more to look up than it rules out. */
function listOuterGrams(text: string, gramLength: number): string[] {
	const characters = Array.from(text);
	return [characters.slice(0, gramLength).join(""), characters.slice(-gramLength).join("")];
}

/** A matching text has all the tokens of at least one of the sets. */
function listTokenSets({ term, closeMatcher }: TermMatcher): string[][] {
	if (closeMatcher) {
		return [
			...closeMatcher.spellings.map((spelling) => listOuterGrams(spelling, 4)),
			...closeMatcher.keys.map((key) => [key]),
		];
	}
	const skeleton = createSkeleton(term);
	return [countCodePoints(skeleton) > 2 ? listOuterGrams(skeleton, 4) : listOuterGrams(term, 2)];
}

export function joinExpressions(expressions: readonly string[], operator: "AND" | "OR"): string {
	return `(${[...new Set(expressions)].join(` ${operator} `)})`;
}

/** An FTS5 expression that selects at least the documents that `matcher` matches in `scope`. */
export function buildTermExpression(matcher: TermMatcher, scope: TextScope): string {
	const quoteToken = (token: string): string =>
		`"${TOKEN_PREFIX[scope]}${token.replaceAll('"', '""')}"`;
	return joinExpressions(
		listTokenSets(matcher).map((tokens) => joinExpressions(tokens.map(quoteToken), "AND")),
		"OR",
	);
}
