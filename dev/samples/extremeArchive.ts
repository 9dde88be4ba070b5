import {
	MAX_CATEGORY_NAME_LENGTH,
	MAX_TAG_NAME_LENGTH,
	MAX_TAGS_PER_ENTRY,
	MAX_TITLE_LENGTH,
} from "@/domain/limits";
import { SAMPLE_ARCHIVE } from "./sampleArchive";
import type { SampleArchive, SampleBoard } from "./sampleBoard";

const CATEGORY_COUNT = 30;

function createLongNames(count: number, text: string, length: number): string[] {
	return Array.from({ length: count }, (_, index) => `${index + 1} ${text}`.slice(0, length));
}

const longCategoryNames = createLongNames(
	CATEGORY_COUNT - SAMPLE_ARCHIVE.categoryNames.length,
	"Interdepartmental infrastructure modernisation",
	MAX_CATEGORY_NAME_LENGTH,
);

const extremeBoard: SampleBoard = {
	title:
		"Quarterly planning workshop with design, engineering and support: decisions, open questions and everything still unassigned".slice(
			0,
			MAX_TITLE_LENGTH,
		),
	ageInDays: 0,
	category: longCategoryNames[0],
	tags: createLongNames(MAX_TAGS_PER_ENTRY, "internationalisation-workstream", MAX_TAG_NAME_LENGTH),
	isPortrait: true,
	lines: [
		["Quarterly planning", "blue"],
		["1. agree the three priorities"],
		["2. name an owner for each"],
		["3. review support backlog"],
		["4. freeze the design tokens"],
		["5. plan the translations"],
		["open: who runs the beta?", "red"],
		["open: do we need more testers?", "red"],
		["next meeting on Thursday", "green"],
	],
};

/** The sample archive, led by a board on which every limit is reached. */
export const EXTREME_ARCHIVE: SampleArchive = {
	categoryNames: [...SAMPLE_ARCHIVE.categoryNames, ...longCategoryNames],
	boards: [extremeBoard, ...SAMPLE_ARCHIVE.boards],
};
