import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { StorageFullError } from "@/domain/errors";
import { FALLBACK_CORNERS, WHOLE_PHOTO_CORNERS } from "@/domain/geometry/cropCorners";
import { formatDateTime } from "@/i18n/formatDate";
import { addDraft, DEFAULT_ADJUSTMENTS } from "@/test/draftFixtures";
import { createMemoryFileStorage } from "@/test/memoryFileStorage";
import { drawBoardPhoto, drawPhoto } from "@/test/syntheticPhotos";
import { openTestArchive } from "@/test/testArchive";

const { graphics } = nodeRuntime;

/** Recognition never finishes, so entries stay as the service wrote them. */
async function openArchiveWithDraft(photo) {
	const archive = await openTestArchive();
	archive.adapters.textRecognizer.recognizeText = () => new Promise(() => {});
	const draftId = await addDraft(archive, photo);
	const saveDraft = (changes) =>
		archive.services.scans.saveScan(draftId, { ...DEFAULT_ADJUSTMENTS, ...changes });
	const getEntry = () => archive.services.entries.getEntry(draftId);
	return { ...archive, draftId, saveDraft, getEntry };
}

describe("analyzeDraft", () => {
	it("suggests a 5% inset when there is no board", async () => {
		const photo = drawPhoto(graphics, { width: 200, height: 150 }, () => {});
		const { services, draftId } = await openArchiveWithDraft(photo);
		const { suggestedCorners } = await services.scans.analyzeDraft(draftId);
		expect(suggestedCorners).toEqual(FALLBACK_CORNERS);
	});
});

describe("saveScan", () => {
	it("stores a pending entry titled with its date", async () => {
		const { saveDraft, getEntry } = await openArchiveWithDraft();
		await saveDraft();
		const entry = await getEntry();
		expect(entry).toMatchObject({
			title: formatDateTime(entry.createdAt),
			titleEdited: false,
			ocrStatus: "pending",
		});
	});

	it("crops to the detected board unless corners are given", async () => {
		const photo = drawBoardPhoto(graphics, { width: 800, height: 600 });
		const { saveDraft, getEntry } = await openArchiveWithDraft(photo);
		await saveDraft();
		expect((await getEntry()).width / 800).toBeCloseTo(0.7, 1);
	});

	it("applies the user's corners, rotation and mode", async () => {
		const { saveDraft, getEntry } = await openArchiveWithDraft();
		await saveDraft({ corners: WHOLE_PHOTO_CORNERS, quarterTurns: 1, enhanceMode: "greyscale" });
		expect(await getEntry()).toMatchObject({ width: 150, height: 200, enhanceMode: "greyscale" });
	});

	it("saves once when called twice", async () => {
		const { saveDraft, services } = await openArchiveWithDraft();
		await Promise.all([saveDraft(), saveDraft()]);
		expect(await services.browse.countEntries(EMPTY_FILTER)).toBe(1);
	});

	it("keeps the draft on a full disk, and saves it once there is space", async () => {
		const { saveDraft, getEntry, adapters } = await openArchiveWithDraft();
		adapters.documentFiles.availableBytes = 1000;
		await expect(saveDraft()).rejects.toThrow(StorageFullError);
		adapters.documentFiles.availableBytes = 1e9;
		await saveDraft();
		expect(await getEntry()).not.toBeNull();
	});

	it("commits no entry when a file is silently truncated", async () => {
		const { saveDraft, getEntry, adapters } = await openArchiveWithDraft();
		const { documentFiles } = adapters;
		documentFiles.writeBytes = async (path, bytes) => documentFiles.files.set(path, bytes.slice(1));
		await expect(saveDraft()).rejects.toThrow("has size");
		expect(await getEntry()).toBeNull();
	});

	it("stores paths that still resolve after the document directory moves", async () => {
		const { saveDraft, adapters, draftId } = await openArchiveWithDraft();
		await saveDraft();
		const movedFiles = createMemoryFileStorage("file:///moved/", adapters.readUri);
		for (const [path, bytes] of adapters.documentFiles.files) movedFiles.files.set(path, bytes);
		adapters.documentFiles = movedFiles;
		const { imagePath } = await (await openTestArchive(adapters)).services.entries.getEntry(
			draftId,
		);
		expect(adapters.readUri(movedFiles.getUri(imagePath)).length).toBeGreaterThan(0);
	});
});

describe("rotateEntry", () => {
	async function rotateEntry(fixture, { overwriteEditedText = false, recognizeText }) {
		const { adapters, services, addEntry } = await openTestArchive();
		adapters.textRecognizer.recognizeText = recognizeText;
		const { id } = await addEntry(fixture);
		await services.scans.rotateEntry(id, { overwriteEditedText });
		await services.recognition.waitUntilIdle();
		return services.entries.getEntry(id);
	}

	it("turns the word boxes with the image", async () => {
		const wordBoxes = [{ text: "milk", x: 0.1, y: 0.2, width: 0.4, height: 0.1 }];
		const recognizeText = () => Promise.reject(new Error("Engine failure"));
		expect(await rotateEntry({ wordBoxes }, { recognizeText })).toMatchObject({
			width: 30,
			height: 40,
			wordBoxes: [{ text: "milk", x: 0.7, y: 0.1, width: 0.1, height: 0.4 }],
		});
	});

	it.each([
		[false, "my words"],
		[true, "buy milk"],
	])(
		"with overwriteEditedText %s leaves the text %j",
		async (overwriteEditedText, expectedText) => {
			const recognizeText = async () => [{ text: "buy milk", box: null, words: [] }];
			const fixture = { ocrText: "my words", ocrEdited: true };
			const entry = await rotateEntry(fixture, { overwriteEditedText, recognizeText });
			expect(entry.ocrText).toBe(expectedText);
		},
	);

	it("turns twice when called twice at once", async () => {
		const { services, addEntry } = await openTestArchive();
		const { id } = await addEntry();
		const rotate = () => services.scans.rotateEntry(id, { overwriteEditedText: false });
		await Promise.all([rotate(), rotate()]);
		expect(await services.entries.getEntry(id)).toMatchObject({ width: 40, height: 30 });
	});
});
