import { Mutex } from "async-mutex";
import type { Transaction } from "@/database/database";
import { findEntry, insertEntry, updateEntries } from "@/database/entryRepository";
import type { Adjustments } from "@/domain/adjustments";
import type { Size } from "@/domain/geometry/quad";
import { rotateWordBox } from "@/domain/recognition/wordBoxes";
import { formatDateTime } from "@/i18n/formatDate";
import { type AnalyzedPhoto, analyzePhoto } from "@/imaging/analyzePhoto";
import { renderScan, rotateScan, type ScanFiles } from "@/imaging/renderScan";
import type { DecodedPhoto } from "@/platform/photos";
import { createImagePaths, type ImagePaths } from "../files/imageStore";
import { writeVerifiedFile } from "../files/safeWrites";
import type { RecognitionService } from "../recognition/recognitionService";
import type { ServiceContext } from "../serviceContext";
import type { DraftService } from "./draftService";

export interface ScanService {
	/** Looks for the board in a draft's photo, once. */
	analyzeDraft(draftId: string): Promise<AnalyzedPhoto>;
	/** Resolves once the entry, whose id is `draftId`, is committed. After a failure the draft remains. */
	saveScan(draftId: string, adjustments: Adjustments): Promise<void>;
	/** Turns the image 90° clockwise and recognises it again. Edited text is kept unless `overwriteEditedText`. */
	rotateEntry(entryId: string, options: { overwriteEditedText: boolean }): Promise<void>;
}

export function createScanService(
	{ adapters, database, imageStore }: ServiceContext,
	drafts: DraftService,
	recognition: RecognitionService,
): ScanService {
	const { documentFiles, graphics } = adapters;
	/** A second save or rotation waits, and so sees the first one's result. */
	const writeMutex = new Mutex();
	const analysisByPhoto = new WeakMap<DecodedPhoto, AnalyzedPhoto>();

	async function analyzeDraft(draftId: string): Promise<AnalyzedPhoto> {
		const photo = await drafts.loadPhoto(draftId);
		const analysis = analysisByPhoto.get(photo) ?? analyzePhoto(graphics, photo.bytes);
		analysisByPhoto.set(photo, analysis);
		return analysis;
	}

	/** Writes and verifies both files, and only then commits the row that `writeRow` gives them. */
	async function storeFiles(
		{ imageBytes, thumbnailBytes, ...size }: ScanFiles,
		writeRow: (transaction: Transaction, imageFields: ImagePaths & Size) => Promise<void>,
	): Promise<void> {
		const paths = createImagePaths();
		await imageStore.withReservedPaths(Object.values(paths), async () => {
			await writeVerifiedFile(documentFiles, paths.imagePath, imageBytes);
			await writeVerifiedFile(documentFiles, paths.thumbPath, thumbnailBytes);
			await database.runTransaction((transaction) => writeRow(transaction, { ...paths, ...size }));
		});
		recognition.processPendingEntries();
	}

	async function saveScan(draftId: string, adjustments: Adjustments): Promise<void> {
		if (await findEntry(database, draftId)) return;
		const { corners, quarterTurns, enhanceMode } = adjustments;
		const photo = await analyzeDraft(draftId);
		const crop = { corners: corners ?? photo.suggestedCorners, quarterTurns };
		const createdAt = Date.now();
		await storeFiles(renderScan(graphics, photo, crop, enhanceMode), (transaction, imageFields) =>
			insertEntry(transaction, {
				...imageFields,
				id: draftId,
				title: formatDateTime(createdAt),
				titleEdited: false,
				enhanceMode,
				categoryId: null,
				ocrText: "",
				ocrStatus: "pending",
				ocrEdited: false,
				wordBoxes: [],
				createdAt,
				updatedAt: createdAt,
			}),
		);
		// The scan is safe. A draft that stays behind is hidden, and the next start-up deletes it.
		await drafts.discardDraft(draftId).catch(() => undefined);
	}

	async function rotateEntry(entryId: string, overwriteEditedText: boolean): Promise<void> {
		const original = await findEntry(database, entryId);
		if (!original) return;
		const files = rotateScan(graphics, await documentFiles.readBytes(original.imagePath));
		await storeFiles(files, async (transaction, imageFields) => {
			// Recognition may have stored new boxes meanwhile, or the entry may be gone.
			const entry = await findEntry(transaction, entryId);
			if (entry?.imagePath !== original.imagePath) return;
			const wordBoxes = entry.wordBoxes.map(rotateWordBox);
			await updateEntries(transaction, [entryId], { ...imageFields, wordBoxes });
			await recognition.markPending(transaction, entry, overwriteEditedText);
		});
	}

	return {
		analyzeDraft,
		saveScan: (draftId, adjustments) =>
			writeMutex.runExclusive(() => saveScan(draftId, adjustments)),
		rotateEntry: (entryId, { overwriteEditedText }) =>
			writeMutex.runExclusive(() => rotateEntry(entryId, overwriteEditedText)),
	};
}
