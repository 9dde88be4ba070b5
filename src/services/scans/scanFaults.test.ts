import { addDraft, DEFAULT_ADJUSTMENTS } from "@/test/draftFixtures";
import { FAULT_KINDS, runWithEachFault } from "@/test/faultInjection";
import { decodePixels, drawBoardPhoto } from "@/test/syntheticPhotos";

const { graphics } = nodeRuntime;
const PHOTO = drawBoardPhoto(graphics, { width: 48, height: 36 });

/** The entry's two files are whole, and they are the only files. */
function expectCompleteEntry({ documentFiles: { files } }, entry) {
	expect([...files.keys()].sort()).toEqual([entry.imagePath, entry.thumbPath].sort());
	for (const bytes of files.values()) expect([...bytes.slice(-2)]).toEqual([0xff, 0xd9]);
	expect(decodePixels(graphics, files.get(entry.imagePath)).width).toBe(entry.width);
	expect(entry.ocrStatus).not.toBe("pending");
}

describe.each(FAULT_KINDS)("after a %s at any operation and a restart", (kind) => {
	it("a photo that was being saved is either an entry or a draft", async () => {
		const faultCount = await runWithEachFault(kind, {
			arrange: (archive) => addDraft(archive, PHOTO),
			act: ({ services }, draftId) => services.scans.saveScan(draftId, DEFAULT_ADJUSTMENTS),
			async verify({ adapters, services }, draftId, didResolve) {
				const entry = await services.entries.getEntry(draftId);
				expect(entry !== null).toBe(didResolve);
				expect(await services.drafts.listDrafts()).toHaveLength(entry ? 0 : 1);
				if (entry) expectCompleteEntry(adapters, entry);
				else expect([...adapters.documentFiles.files.values()]).toEqual([PHOTO]);
			},
		});
		expect(faultCount).toBeGreaterThan(15);
	}, 120_000);

	it("an entry that was being rotated has the old image or the new one", async () => {
		const faultCount = await runWithEachFault(kind, {
			arrange: ({ addEntry }) => addEntry({ width: 40, height: 30 }),
			act: ({ services }, { id }) => services.scans.rotateEntry(id, { overwriteEditedText: true }),
			async verify({ adapters, services }, { id }, didResolve) {
				const entry = await services.entries.getEntry(id);
				expect(entry.width).toBe(didResolve ? 30 : 40);
				expectCompleteEntry(adapters, entry);
			},
		});
		expect(faultCount).toBeGreaterThan(15);
	}, 120_000);

	it("an entry that was being deleted is whole or gone with its files", async () => {
		const faultCount = await runWithEachFault(kind, {
			arrange: ({ addEntry }) => addEntry(),
			act: ({ services }, { id }) => services.entries.deleteEntries([id]),
			async verify({ adapters, services }, { id }, didResolve) {
				const entry = await services.entries.getEntry(id);
				expect(entry === null).toBe(didResolve);
				if (entry) expectCompleteEntry(adapters, entry);
				else expect(adapters.documentFiles.files.size).toBe(0);
			},
		});
		expect(faultCount).toBeGreaterThan(5);
	}, 120_000);
});
