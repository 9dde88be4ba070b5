import { createSeededRandom, type SeededRandom } from "./seededRandom";
import { createVocabulary, GENERATED_CATEGORY_NAMES, GENERATED_TAG_NAMES } from "./vocabulary";

const MIN_TEXT_LENGTH = 80;
const MAX_TEXT_LENGTH = 500;
const NUMBER_SHARE = 0.04;
const MISREAD_SHARE = 0.02;
const UNCATEGORISED_SHARE = 0.2;

export interface EntryText {
	title: string;
	ocrText: string;
	/** One of `GENERATED_CATEGORY_NAMES`. */
	categoryName: string | null;
	tagNames: string[];
}

const MISREADERS: readonly ((word: string) => string)[] = [
	(word) => word.replace("m", "rn").replace("o", "0"),
	(word) => word.replace("l", "1").replace("d", "cl"),
	(word) => `${word.slice(0, 3)} ${word.slice(3)}`.trim(),
	(word) => word.slice(0, 2) + word.slice(3),
];

function createWord(random: SeededRandom, vocabulary: readonly string[]): string {
	if (random.getFraction() < NUMBER_SHARE) {
		return String(random.getInteger(1, random.pickItem([9, 31, 500, 9999])));
	}
	const word = random.pickZipfItem(vocabulary);
	return random.getFraction() < MISREAD_SHARE ? random.pickItem(MISREADERS)(word) : word;
}

function createLine(random: SeededRandom, vocabulary: readonly string[]): string {
	const words = Array.from({ length: random.getInteger(2, 5) }, () =>
		createWord(random, vocabulary),
	);
	const line = words.join(" ");
	return line[0].toUpperCase() + line.slice(1);
}

function createEntryText(random: SeededRandom, vocabulary: readonly string[]): EntryText {
	const textLength = random.getInteger(MIN_TEXT_LENGTH, MAX_TEXT_LENGTH);
	const title = createLine(random, vocabulary);
	let ocrText = title;
	while (ocrText.length < textLength) ocrText += `\n${createLine(random, vocabulary)}`;
	const tagNames = Array.from({ length: random.getInteger(0, 3) }, () =>
		random.pickZipfItem(GENERATED_TAG_NAMES),
	);
	const isUncategorised = random.getFraction() < UNCATEGORISED_SHARE;
	return {
		title,
		ocrText,
		categoryName: isUncategorised ? null : random.pickZipfItem(GENERATED_CATEGORY_NAMES),
		tagNames: [...new Set(tagNames)],
	};
}

/** Texts of about 300 characters, with Zipf-distributed words and labels and some misreadings. */
export function generateEntryTexts(entryCount: number, seed = 1): EntryText[] {
	const random = createSeededRandom(seed);
	const vocabulary = createVocabulary(random);
	return Array.from({ length: entryCount }, () => createEntryText(random, vocabulary));
}
