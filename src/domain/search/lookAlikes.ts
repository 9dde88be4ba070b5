/** What recognition may have read where the query has the key. No digit stands for another. */
const CHARACTER_MISREADINGS: Record<string, string> = {
	b: "68",
	g: "9",
	i: "l1|!",
	l: "i1|!",
	o: "0",
	s: "5$",
	u: "v",
	v: "u",
	z: "2",
	0: "o",
	1: "li|",
	2: "z",
	5: "s",
	6: "b",
	8: "b",
	9: "g",
};

/** The misreadings that change a word's length. */
const DIGRAPH_MISREADINGS: Record<string, string[]> = {
	d: ["cl"],
	m: ["rn", "nn"],
	w: ["vv"],
	cl: ["d"],
	rn: ["m"],
	vv: ["w"],
};

/** Must give both sides of each pair in `CHARACTER_MISREADINGS` the same result. */
const SKELETON_BY_CHARACTER: Record<string, string> = {
	"!": "l",
	"|": "l",
	$: "s",
	0: "o",
	1: "l",
	2: "z",
	5: "s",
	6: "b",
	8: "b",
	9: "g",
	i: "l",
	v: "u",
};

const FOLDED_CHARACTERS = new RegExp(`[${Object.keys(SKELETON_BY_CHARACTER).join("")}]`, "g");
const WORD_SEPARATORS = /[ '.-]/g;

/** The number of spellings grows exponentially with their length. */
const SPELLING_LENGTH = 6;

/** Splits `word` into digraphs and single characters. */
function splitIntoUnits(word: string): string[] {
	return word.match(/cl|rn|vv|./gu) ?? [];
}

/**
 * Reduces single-character look-alikes to one form and drops word separators. The skeleton of a
 * substring is a substring of the skeleton, so one index serves exact and close matches.
 */
export function createSkeleton(normalizedText: string): string {
	return normalizedText
		.replace(WORD_SEPARATORS, "")
		.replace(FOLDED_CHARACTERS, (character) => SKELETON_BY_CHARACTER[character]);
}

/** The skeletons that a misreading of `word` can begin with: "clesk" and "desk" for "desk". */
export function listSkeletonSpellings(word: string): string[] {
	const units = splitIntoUnits(word).filter(createSkeleton);
	let spellings = [""];
	for (const unit of units.slice(0, SPELLING_LENGTH)) {
		const readings = [unit, ...(DIGRAPH_MISREADINGS[unit] ?? [])];
		spellings = spellings.flatMap((spelling) => readings.map((reading) => spelling + reading));
	}
	return spellings.map(createSkeleton);
}

export function hasLookAlikes(word: string): boolean {
	return splitIntoUnits(word).some(
		(unit) => unit in CHARACTER_MISREADINGS || unit in DIGRAPH_MISREADINGS,
	);
}

function buildCharacterPattern(character: string): string {
	return `[${character.replace(/[\\\]^-]/, "\\$&")}${CHARACTER_MISREADINGS[character] ?? ""}]`;
}

/** A regular expression for `word` and its misreadings, with `gap` between the characters. */
export function buildLookAlikePattern(word: string, gap = ""): string {
	return splitIntoUnits(word)
		.map((unit) => {
			const misreadings = (DIGRAPH_MISREADINGS[unit] ?? []).map((reading) =>
				Array.from(reading, buildCharacterPattern).join(""),
			);
			return `(?:${[Array.from(unit, buildCharacterPattern).join(gap), ...misreadings].join("|")})`;
		})
		.join(gap);
}
