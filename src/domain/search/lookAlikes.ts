import { countCodePoints } from "../text/characters";

/** What recognition may have read where the query has the key. No digit stands for another. */
const MISREADINGS: Record<string, readonly string[]> = {
	b: ["6", "8"],
	d: ["cl", "c1"],
	g: ["9"],
	i: ["l", "1", "|", "!"],
	l: ["i", "1", "|", "!"],
	m: ["rn"],
	o: ["0"],
	s: ["5", "$"],
	u: ["v"],
	v: ["u"],
	w: ["vv"],
	z: ["2"],
	cl: ["d"],
	rn: ["m"],
	vv: ["w"],
	0: ["o"],
	1: ["l", "i", "|"],
	2: ["z"],
	5: ["s"],
	6: ["b"],
	8: ["b"],
	9: ["g"],
};

/** Must give both sides of each pair in `MISREADINGS` the same result. */
const SKELETON_BY_CHARACTER: Record<string, string> = {
	" ": "",
	"'": "",
	"-": "",
	".": "",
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
	d: "cl",
	i: "l",
	m: "rn",
	u: "v",
	w: "vv",
};

export const TRIGRAM_LENGTH = 3;

/**
 * Reduces look-alikes to one form and drops word separators. It maps each character by itself, so
 * the skeleton of a substring is a substring of the skeleton, and one index serves both searches.
 */
export function createSkeleton(normalizedText: string): string {
	let skeleton = "";
	for (const character of normalizedText) skeleton += SKELETON_BY_CHARACTER[character] ?? character;
	return skeleton;
}

/** The index can find the look-alikes of `fragment` only when this is true. */
export function hasSkeletonTrigram(fragment: string): boolean {
	return Math.min(...[fragment, createSkeleton(fragment)].map(countCodePoints)) >= TRIGRAM_LENGTH;
}

export function escapePattern(text: string): string {
	return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}

/** A regular expression for `fragment` and its misreadings, with `gap` between the characters. */
export function buildLookAlikePattern(fragment: string, gap = ""): string {
	const units = fragment.match(/cl|rn|vv|./gu) ?? [];
	return units
		.map((unit) => {
			const characters = Array.from(unit);
			const literal =
				characters.length > 1
					? characters.map((character) => buildLookAlikePattern(character)).join(gap)
					: escapePattern(unit);
			const misreadings = MISREADINGS[unit];
			return misreadings ? `(?:${literal}|${misreadings.map(escapePattern).join("|")})` : literal;
		})
		.join(gap);
}
