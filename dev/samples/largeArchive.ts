import { SAMPLE_ARCHIVE } from "./sampleArchive";
import type { SampleArchive } from "./sampleBoard";

const ENTRY_COUNT = 10_000;
const ENTRIES_PER_DAY = 8;

/** Its boards reuse the sample boards' drawings, so that only those are drawn and stored. */
export function createLargeArchive(): SampleArchive {
	const { categoryNames, boards } = SAMPLE_ARCHIVE;
	return {
		categoryNames,
		boards: Array.from({ length: ENTRY_COUNT }, (_, index) => ({
			...boards[index % boards.length],
			ageInDays: index / ENTRIES_PER_DAY,
		})),
	};
}
