import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { v4 as createUuid } from "uuid";
import { insertCategory } from "@/database/categoryRepository";
import type { Transaction } from "@/database/database";
import { insertEntry } from "@/database/entryRepository";
import { openDatabase } from "@/database/openDatabase";
import { insertTag, linkTag } from "@/database/tagRepository";
import { CATEGORY_COLOUR_PRESETS } from "@/domain/categoryColours";
import type { Entry } from "@/domain/models";
import { createImagePaths } from "@/services/files/imageStore";
import type { PreviewOptions } from "../previewOptions";
import { resetBrowserFiles } from "../standIns/browserFileStorage";
import {
	deletePersistentDatabase,
	openPersistentSqlConnection,
} from "../standIns/persistentSqlConnection";
import { loadHandwritingFont } from "./drawBoard";
import { EXTREME_ARCHIVE } from "./extremeArchive";
import { insertSampleAiResults } from "./insertSampleAiResults";
import { createLargeArchive } from "./largeArchive";
import { recordSampleBackup } from "./recordSampleBackup";
import { type BoardImages, renderBoardImages } from "./renderBoardImages";
import { SAMPLE_ARCHIVE } from "./sampleArchive";
import type { SampleArchive, SampleBoard } from "./sampleBoard";

const SEEDED_ARCHIVE_KEY = "seededArchive";

const ARCHIVE_FACTORIES = {
	sample: () => SAMPLE_ARCHIVE,
	empty: () => ({ categoryNames: [], boards: [] }),
	large: createLargeArchive,
	extreme: () => EXTREME_ARCHIVE,
} satisfies Record<string, () => SampleArchive>;

type ArchiveName = keyof typeof ARCHIVE_FACTORIES;

function isArchiveName(scenario: string): scenario is ArchiveName {
	return scenario in ARCHIVE_FACTORIES;
}

/** Shifts boards by some minutes, so that their times of day differ and no two are equal. */
function getCreatedAt(board: SampleBoard, index: number, now: number): number {
	const minuteShift = (board.ageInDays % 7) * 37;
	return Math.round(
		now - board.ageInDays * millisecondsInDay - minuteShift * millisecondsInMinute - index,
	);
}

function createEntry(
	board: SampleBoard,
	images: BoardImages,
	categoryId: string | null,
	createdAt: number,
): Entry {
	const ocrText = board.ocrText ?? board.lines.map(([text]) => text).join("\n");
	const words = ocrText.split(/\s+/);
	return {
		id: createUuid(),
		title: board.title,
		titleEdited: true,
		...createImagePaths(),
		width: images.width,
		height: images.height,
		enhanceMode: "whiteboard",
		categoryId,
		ocrText,
		ocrStatus: "done",
		ocrEdited: false,
		wordBoxes: images.wordBoxes.map((box, index) => ({ ...box, text: words[index] ?? box.text })),
		createdAt,
		updatedAt: createdAt,
	};
}

/** Resolves to the ids by name. */
async function insertCategories(
	transaction: Transaction,
	names: readonly string[],
): Promise<Map<string | undefined, string>> {
	const idByName = new Map(names.map((name) => [name, createUuid()]));
	for (const [sortOrder, [name, id]] of [...idByName].entries()) {
		const colour = CATEGORY_COLOUR_PRESETS[sortOrder % CATEGORY_COLOUR_PRESETS.length];
		await insertCategory(transaction, { id, name, colour, sortOrder });
	}
	return idByName;
}

/** Resolves to the image files that the inserted entries refer to. */
async function insertArchive(
	transaction: Transaction,
	{ categoryNames, boards }: SampleArchive,
): Promise<Map<string, Blob>> {
	const categoryIdByName = await insertCategories(transaction, categoryNames);
	const entryIdsByTagName = new Map<string, string[]>();
	const imagesByLines = new Map<SampleBoard["lines"], BoardImages>();
	const files = new Map<string, Blob>();
	const now = Date.now();

	for (const [index, board] of boards.entries()) {
		const images = imagesByLines.get(board.lines) ?? (await renderBoardImages(board));
		imagesByLines.set(board.lines, images);
		const categoryId = categoryIdByName.get(board.category) ?? null;
		const entry = createEntry(board, images, categoryId, getCreatedAt(board, index, now));
		files.set(entry.imagePath, images.image).set(entry.thumbPath, images.thumbnail);
		await insertEntry(transaction, entry);
		await insertSampleAiResults(transaction, entry, board);
		for (const name of board.tags ?? []) {
			const entryIds = entryIdsByTagName.get(name) ?? [];
			entryIds.push(entry.id);
			entryIdsByTagName.set(name, entryIds);
		}
	}
	for (const [name, entryIds] of entryIdsByTagName) {
		const id = createUuid();
		await insertTag(transaction, { id, name });
		await linkTag(transaction, entryIds, id);
	}
	return files;
}

/** Replaces the stored data and settings, unless they started from the same archive. */
export async function seedArchive({ scenario, boardCount }: PreviewOptions): Promise<void> {
	const archiveName = isArchiveName(scenario) ? scenario : "sample";
	const archiveKey = `${archiveName}:${boardCount ?? "all"}`;
	if (localStorage.getItem(SEEDED_ARCHIVE_KEY) === archiveKey) return;

	localStorage.clear();
	await Promise.all([deletePersistentDatabase(), loadHandwritingFont()]);
	const { categoryNames, boards } = ARCHIVE_FACTORIES[archiveName]();
	const connection = await openPersistentSqlConnection();
	const database = await openDatabase(connection);
	const files = await database.runTransaction((transaction) =>
		insertArchive(transaction, { categoryNames, boards: boards.slice(0, boardCount) }),
	);
	if (archiveName === "sample" && boardCount === undefined) await recordSampleBackup(database);
	await connection.close();
	await Promise.all([resetBrowserFiles("documents", files), resetBrowserFiles("cache", new Map())]);
	localStorage.setItem(SEEDED_ARCHIVE_KEY, archiveKey);
}
