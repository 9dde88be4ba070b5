import type { TextRange } from "../archiveQuery";

const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
const ASCII_CONTROL_CHARACTERS = /[^ -~\u0080-\uFFFF]/g;

/**
 * A character with the code points that attach to it (marks, joiners, skin tones, Hangul vowels
 * and finals, half-width voicing marks), or a single non-ASCII character.
 */
const NON_ASCII_CLUSTER =
	/.(?=\P{ASCII})(?:[\p{M}\p{Cf}\p{Emoji_Modifier}]|[\u1160-\u11FF\uFF9E\uFF9F])+|\P{ASCII}/gsu;

/**
 * Accents, Hebrew and Arabic vowel points, variation selectors and invisible characters. Marks
 * that make a different letter stay: kana voicing, Indic and Thai vowels, the stroke of "≠".
 */
const IGNORED_CHARACTERS =
	/[\u0300-\u0337\u0339-\u036F\u1AB0-\u1AFF\u1DC0-\u1DFF\u20D0-\u20FF\uFE00-\uFE2F]|(?=\p{M})[\u0591-\u06ED]|[\u0640\p{Cf}\p{Emoji_Modifier}]/gu;

/** SQLite cannot store an unpaired surrogate or search past NUL. */
const SEPARATOR_CHARACTERS = /[\s\p{Cc}\p{Cs}]/gu;

/** The characters that Unicode normalisation leaves apart from their plain form. */
const CHARACTERS_BY_PLAIN_FORM = {
	"'": "‘’‚‛‹›′´`ʼʻ",
	'"': "“”„‟«»″",
	"-": "‐‑‒–—―−",
	"/": "⁄∕",
	ae: "æ",
	b: "ƀɓ",
	d: "đðɗ",
	g: "ǥ",
	h: "ħ",
	i: "ıɨ",
	j: "ȷ",
	k: "ƙĸ",
	l: "łƚ",
	n: "ŋ",
	o: "ø",
	oe: "œ",
	ss: "ß",
	t: "ŧ",
	th: "þ",
	u: "ʉ",
	z: "ƶ",
	σ: "ς",
};

const PLAIN_FORM_BY_CHARACTER = new Map(
	Object.entries(CHARACTERS_BY_PLAIN_FORM).flatMap(([plainForm, characters]) =>
		Array.from(characters, (character) => [character, plainForm] as const),
	),
);

/** On the phone `normalize` is a native call, and a text repeats few distinct clusters. */
const normalizedClusters = new Map<string, string>();

function replaceWithPlainForms(text: string): string {
	return Array.from(text, (character) => PLAIN_FORM_BY_CHARACTER.get(character) ?? character).join(
		"",
	);
}

function normalizeCluster(cluster: string): string {
	let normalized = normalizedClusters.get(cluster);
	if (normalized === undefined) {
		// The first replacement keeps NFKD from splitting "´" and "″"; the second covers its output.
		const decomposed = replaceWithPlainForms(cluster).normalize("NFKD").toLowerCase();
		normalized = replaceWithPlainForms(decomposed.replace(IGNORED_CHARACTERS, ""))
			.replace(SEPARATOR_CHARACTERS, " ")
			.normalize("NFC");
		normalizedClusters.set(cluster, normalized);
	}
	return normalized;
}

/** Folds case, accents, compatibility forms, quotes and dashes. White space becomes spaces. */
export function normalizeSearchText(text: string): string {
	const folded = NON_ASCII_CHARACTER.test(text)
		? text.replace(NON_ASCII_CLUSTER, normalizeCluster)
		: text;
	return folded.toLowerCase().replace(ASCII_CONTROL_CHARACTERS, " ").replaceAll("`", "'");
}

/** Converts ranges of `normalizeSearchText(text)` to ranges of whole characters of `text`. */
export function mapToOriginalRanges(text: string, ranges: TextRange[]): TextRange[] {
	if (ranges.length === 0 || !NON_ASCII_CHARACTER.test(text)) return ranges;

	// For each code unit of the normalised text, the original range that produced it.
	const starts: number[] = [];
	const ends: number[] = [];
	function addSource(start: number, end: number, normalizedLength: number): void {
		for (let count = 0; count < normalizedLength; count++) {
			starts.push(start);
			ends.push(end);
		}
	}

	let position = 0;
	for (const { 0: cluster, index } of text.matchAll(NON_ASCII_CLUSTER)) {
		for (; position < index; position++) addSource(position, position + 1, 1);
		position += cluster.length;
		addSource(index, position, normalizeCluster(cluster).length);
	}
	for (; position < text.length; position++) addSource(position, position + 1, 1);
	return ranges.map(({ start, end }) => ({ start: starts[start], end: ends[end - 1] }));
}
