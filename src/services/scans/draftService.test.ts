import { addDraft, addExternalPhoto, DEFAULT_ADJUSTMENTS } from "@/test/draftFixtures";
import { createTestAdapters } from "@/test/testAdapters";
import { openTestArchive } from "@/test/testArchive";
import { UnreadablePhotoError } from "./draftService";

async function listDraftIdsAfterRestart(adapters) {
	const { services } = await openTestArchive(adapters);
	return (await services.drafts.listDrafts()).map(({ id }) => id);
}

describe("a draft", () => {
	it("survives a restart", async () => {
		const archive = await openTestArchive();
		const draftId = await addDraft(archive);
		expect(await listDraftIdsAfterRestart(archive.adapters)).toEqual([draftId]);
	});

	it("keeps its adjustments over a restart", async () => {
		const archive = await openTestArchive();
		const draftId = await addDraft(archive);
		const adjustments = { ...DEFAULT_ADJUSTMENTS, quarterTurns: 3 };
		archive.services.drafts.storeAdjustments(draftId, adjustments);
		const { services } = await openTestArchive(archive.adapters);
		expect(services.drafts.getAdjustments(draftId)).toEqual(adjustments);
	});

	it("is kept when its photo cannot be decoded", async () => {
		const archive = await openTestArchive();
		const draftId = await addDraft(archive, new Uint8Array(9));
		await expect(archive.services.drafts.loadPhoto(draftId)).rejects.toThrow(UnreadablePhotoError);
		expect(await listDraftIdsAfterRestart(archive.adapters)).toEqual([draftId]);
	});

	it("leaves no file once discarded", async () => {
		const archive = await openTestArchive();
		await archive.services.drafts.discardDraft(await addDraft(archive));
		expect(archive.adapters.documentFiles.files.size).toBe(0);
	});

	it("releases the camera's file once it is copied", async () => {
		const { adapters, services } = await openTestArchive();
		const deleteFile = jest.spyOn(adapters.temporaryFiles, "deleteFile");
		const uri = addExternalPhoto(adapters);
		await services.drafts.createDraft(uri);
		expect(deleteFile).toHaveBeenCalledWith(uri);
	});

	it("is created when the camera's file cannot be deleted", async () => {
		const archive = await openTestArchive();
		archive.adapters.temporaryFiles.deleteFile = () => Promise.reject(new Error("File is locked"));
		await expect(addDraft(archive)).resolves.toEqual(expect.any(String));
	});

	it("can be saved from the camera's file when that could not be copied", async () => {
		const archive = await openTestArchive();
		const { adapters, services } = archive;
		adapters.documentFiles.importFile = () => Promise.reject(new Error("No space left"));
		adapters.temporaryFiles.deleteFile = () => adapters.externalFiles.deletePath("photo.jpg");
		const draftId = await addDraft(archive);
		await services.scans.saveScan(draftId, DEFAULT_ADJUSTMENTS);
		expect(await services.entries.getEntry(draftId)).not.toBeNull();
	});
});

describe("a draft that could not be copied", () => {
	async function openFullArchive() {
		const archive = await openTestArchive();
		archive.adapters.documentFiles.importFile = () => Promise.reject(new Error("No space left"));
		return archive;
	}

	it("survives a restart", async () => {
		const archive = await openFullArchive();
		const draftId = await addDraft(archive);
		expect(await listDraftIdsAfterRestart(archive.adapters)).toEqual([draftId]);
	});

	it("does not return once discarded", async () => {
		const archive = await openFullArchive();
		await archive.services.drafts.discardDraft(await addDraft(archive));
		expect(await listDraftIdsAfterRestart(archive.adapters)).toEqual([]);
	});

	it("is created even when the key-value store is full too", async () => {
		const archive = await openFullArchive();
		archive.adapters.keyValueStorage.setItem = () => {
			throw new Error("No space left");
		};
		await addDraft(archive);
		expect(await archive.services.drafts.listDrafts()).toHaveLength(1);
	});
});

describe("importDraft", () => {
	it.each([
		["an empty file", ""],
		["a text file", "buy milk"],
	])("rejects %s and creates nothing", async (_name, content) => {
		const { adapters, services } = await openTestArchive();
		const uri = addExternalPhoto(adapters, new Uint8Array(Buffer.from(content)));
		await expect(services.drafts.importDraft(uri)).rejects.toThrow(UnreadablePhotoError);
		expect(adapters.documentFiles.files.size).toBe(0);
	});

	it("stores the decoder's copy, not the picked file with its metadata", async () => {
		const { adapters, services } = await openTestArchive();
		const bytes = Uint8Array.of(1, 2, 3);
		adapters.photoDecoder.decodePhoto = async () => ({ bytes, width: 1, height: 1 });
		const draft = await services.drafts.importDraft(addExternalPhoto(adapters));
		expect(adapters.readUri(draft.photoUri)).toEqual(bytes);
	});
});

describe("start-up with a newly created database", () => {
	it("deletes no image and no draft", async () => {
		const archive = await openTestArchive();
		await archive.addEntry();
		await addDraft(archive);
		const { documentFiles } = archive.adapters;
		await openTestArchive({ ...createTestAdapters(), documentFiles });
		expect(documentFiles.files.size).toBe(3);
	});
});
