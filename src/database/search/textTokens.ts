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

function listWordTokens(word: string): string[] {
	const tokens = listEditKeys(word);
	let previous = "";
	for (const character of word) {
		tokens.push(character);
		if (previous) tokens.push(previous + character);
		previous = character;
	}
	const skeleton = Array.from(createSkeleton(word));
	for (let index = 2; index < skeleton.length; index++) {
		const trigram = skeleton[index - 2] + skeleton[index - 1] + skeleton[index];
		tokens.push(trigram);
		if (index + 1 < skeleton.length) tokens.push(trigram + skeleton[index + 1]);
	}
	return tokens;
}

/** One string of tokens for each document. A token may repeat: FTS5 stores it once. */
export function tokenizeDocuments(documents: readonly SearchDocument[]): string[] {
	const tokensByWord = new Map<string, string>();
	function tokenizeWord(word: string): string {
		const tokens = tokensByWord.get(word) ?? listWordTokens(word).join(" ");
		tokensByWord.set(word, tokens);
		return tokens;
	}
	function tokenizeText(text: string): string {
		return Array.from(new Set(text.split(" ")), tokenizeWord)
			.concat(listSplitKeys(text))
			.join(" ");
	}
	return documents.map(({ title, body }) => {
		const titleTokens = ` ${tokenizeText(title)}`.replaceAll(" ", ` ${TOKEN_PREFIX.title}`);
		return tokenizeText(`${title} ${body}`) + titleTokens;
	});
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
