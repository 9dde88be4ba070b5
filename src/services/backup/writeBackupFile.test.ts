import { createTestAdapters } from "@/test/testAdapters";
import { createEntryFixture } from "@/test/testArchive";
import { createTask } from "../task";
import { writeBackupFile } from "./writeBackupFile";

function createSnapshot(entries) {
	const header = {
		formatVersion: 1,
		createdAt: 0,
		appVersion: "1.0.0",
		entryCount: entries.length,
	};
	return { ...header, entries, categories: [], tags: [], entryTags: [], aiResults: [], todos: [] };
}

it("refuses to write more entries than a restore accepts", async () => {
	const snapshot = createSnapshot(Array(100_001).fill(createEntryFixture()));
	await expect(
		writeBackupFile(createTestAdapters(), "backup.zip", snapshot, createTask()),
	).rejects.toMatchObject({ code: "tooManyEntries" });
});

it("refuses to write a larger manifest than a restore accepts", async () => {
	const entry = createEntryFixture({ ocrText: "a".repeat(20_000) });
	const snapshot = createSnapshot(Array(12_500).fill(entry));
	await expect(
		writeBackupFile(createTestAdapters(), "backup.zip", snapshot, createTask()),
	).rejects.toMatchObject({ code: "manifestTooLarge" });
}, 120_000);

it("never writes more than the free space that it required", async () => {
	const adapters = createTestAdapters();
	const entries = Array.from({ length: 50 }, () => createEntryFixture());
	for (const { imagePath, thumbPath } of entries) {
		await adapters.documentFiles.writeBytes(imagePath, new Uint8Array(100_000));
		await adapters.documentFiles.writeBytes(thumbPath, new Uint8Array(100_000));
	}
	const writeZip = () =>
		writeBackupFile(adapters, "backup.zip", createSnapshot(entries), createTask());
	const reserveBytes = 5 * 1024 * 1024;
	adapters.cacheFiles.availableBytes = (await writeZip()).byteCount + reserveBytes - 1;
	await expect(writeZip()).rejects.toMatchObject({ name: "StorageFullError" });
});
