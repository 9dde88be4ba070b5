import { generateEntryTexts } from "./generateEntryTexts";
import { SAMPLE_ARCHIVE } from "./sampleArchive";
import type { SampleArchive } from "./sampleBoard";
import { GENERATED_CATEGORY_NAMES } from "./vocabulary";

const ENTRY_COUNT = 10_000;
const ENTRIES_PER_DAY = 8;

/** Each entry has its own text, but shows one of the sample boards, so that only those are drawn. */
export function createLargeArchive(): SampleArchive {
	const boards = generateEntryTexts(ENTRY_COUNT).map((entryText, index) => {
		const { lines, isPortrait } = SAMPLE_ARCHIVE.boards[index % SAMPLE_ARCHIVE.boards.length];
		return {
			title: entryText.title,
			ageInDays: index / ENTRIES_PER_DAY,
			category: entryText.categoryName ?? undefined,
			tags: entryText.tagNames,
			ocrText: entryText.ocrText,
			lines,
			isPortrait,
		};
	});
	return { categoryNames: GENERATED_CATEGORY_NAMES, boards };
}
