import type { Size } from "@/domain/geometry/quad";
import { MAX_OCR_TEXT_LENGTH, MAX_TITLE_LENGTH } from "@/domain/limits";
import type { WordBox } from "@/domain/models";
import { groupIntoRows } from "@/domain/recognition/readingOrder";
import { normalizeBox } from "@/domain/recognition/wordBoxes";
import { truncateText } from "@/domain/text/characters";
import { cleanSingleLineText } from "@/domain/text/names";
import type { RecognizedLine } from "@/platform/textRecognizer";

/** Engines read an underline or a frame as a row of punctuation, which makes a useless title. */
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export interface RecognizedText {
	/** Empty when no row has a letter or digit. */
	title: string;
	text: string;
	wordBoxes: WordBox[];
}

/** Puts an engine's `lines` in reading order and within an entry's limits. */
export function composeRecognizedText(
	lines: readonly RecognizedLine[],
	imageSize: Size,
): RecognizedText {
	const rows = groupIntoRows(lines);
	const rowTexts = rows
		.map((row) => cleanSingleLineText(row.map((line) => line.text).join(" ")))
		.filter((rowText) => rowText !== "");
	const titleRow = rowTexts.find((rowText) => LETTER_OR_DIGIT.test(rowText)) ?? "";
	return {
		title: truncateText(titleRow, MAX_TITLE_LENGTH).trim(),
		text: truncateText(rowTexts.join("\n"), MAX_OCR_TEXT_LENGTH).trim(),
		wordBoxes: rows
			.flat()
			.flatMap((line) => (line.words.length > 0 ? line.words : [line]))
			.flatMap(({ text, box }) => (box ? [{ text, ...normalizeBox(box, imageSize) }] : [])),
	};
}
