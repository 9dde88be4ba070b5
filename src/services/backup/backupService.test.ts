import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import JSZip from "jszip";
import { StorageFullError } from "@/domain/errors";
import {
	createBackupBytes,
	openArchiveWith,
	openBackupBytes,
	openSourceArchive,
	readArchiveContents,
	restoreBytes,
} from "@/test/backupFixtures";
import { FAULT_KINDS, runWithEachFault } from "@/test/faultInjection";
import { openTestArchive } from "@/test/testArchive";

describe("the file", () => {
	it("is read by jszip, with every image at the size that the manifest lists", async () => {
		const bytes = await createBackupBytes(await openSourceArchive());
		const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
		const manifest = JSON.parse(await files["manifest.json"].async("string"));

		expect(manifest).toMatchObject({ formatVersion: 1, appVersion: "1.0.0", entryCount: 2 });
		expect(manifest.images).toHaveLength(4);
		for (const { name, size } of manifest.images) {
			expect(await files[name].async("uint8array")).toHaveLength(size);
		}
	});

	it("passes unzip -t", async () => {
		const directory = mkdtempSync(path.join(tmpdir(), "wipeproof-test-"));
		const zipPath = path.join(directory, "backup.zip");
		writeFileSync(zipPath, await createBackupBytes(await openSourceArchive()));
		const output = execFileSync("unzip", ["-t", zipPath], { encoding: "utf8" });
		rmSync(directory, { recursive: true });
		expect(output).toContain("No errors detected");
	});

	it("replaces the previous backup in the cache", async () => {
		const { services, adapters } = await openArchiveWith("A");
		await adapters.cacheFiles.writeBytes("backups/older.zip", new Uint8Array(1));
		const { fileName } = await services.backup.createBackup();
		expect([...adapters.cacheFiles.files.keys()]).toEqual([`backups/${fileName}`]);
	});
});

describe("while it is written", () => {
	it("reports progress after each entry", async () => {
		const { services } = await openArchiveWith("A", "B");
		const onProgress = jest.fn();
		await services.backup.createBackup({ onProgress });
		expect(onProgress.mock.calls.flat()).toEqual([
			{ completedCount: 1, totalCount: 2 },
			{ completedCount: 2, totalCount: 2 },
		]);
	});

	it("leaves no file when it is cancelled", async () => {
		const { services, adapters } = await openArchiveWith("A", "B");
		const controller = new AbortController();
		const options = { signal: controller.signal, onProgress: () => controller.abort() };
		await expect(services.backup.createBackup(options)).rejects.toThrow("aborted");
		expect(adapters.cacheFiles.files.size).toBe(0);
	});

	it("refuses before writing when the cache lacks space", async () => {
		const { services, adapters } = await openArchiveWith("A");
		adapters.cacheFiles.availableBytes = 1000;
		const openWriter = jest.spyOn(adapters.cacheFiles, "openWriter");
		await expect(services.backup.createBackup()).rejects.toThrow(StorageFullError);
		expect(openWriter).not.toHaveBeenCalled();
	});

	it.each(FAULT_KINDS)("leaves the archive whole and no file after any %s", async (kind) => {
		const faultCount = await runWithEachFault(kind, {
			async arrange(archive) {
				await archive.addEntry();
				return readArchiveContents(archive);
			},
			act: ({ services }) => services.backup.createBackup(),
			async verify(archive, contents) {
				expect(await readArchiveContents(archive)).toEqual(contents);
				expect(archive.adapters.cacheFiles.files.size).toBe(0);
			},
		});
		expect(faultCount).toBeGreaterThan(20);
	});
});

describe("an entry that is deleted during the backup", () => {
	async function deleteDuringBackup() {
		const archive = await openArchiveWith("A");
		const { id } = await archive.addEntry({ title: "B" });
		const contents = await readArchiveContents(archive);
		const { documentFiles } = archive.adapters;
		const { readBytes } = documentFiles;
		documentFiles.readBytes = async (filePath) => {
			await archive.services.entries.deleteEntries([id]);
			return readBytes(filePath);
		};
		return { archive, contents, bytes: await createBackupBytes(archive) };
	}

	it("is in the backup with its images", async () => {
		const { contents, bytes } = await deleteDuringBackup();
		const target = await openTestArchive();
		await restoreBytes(target, bytes);
		expect(await readArchiveContents(target)).toEqual(contents);
	});

	it("loses its files once the backup ends", async () => {
		const { archive } = await deleteDuringBackup();
		expect(archive.adapters.documentFiles.files.size).toBe(2);
	});
});

describe("an image that is missing on disk", () => {
	async function openArchiveWithMissingImage() {
		const archive = await openArchiveWith("Whole");
		const { imagePath } = await archive.addEntry({ title: "No image" });
		archive.adapters.documentFiles.files.delete(imagePath);
		return archive;
	}

	it("is reported by the backup", async () => {
		const { services } = await openArchiveWithMissingImage();
		expect(await services.backup.createBackup()).toMatchObject({ missingImageCount: 1 });
	});

	it("is reported by the preview of a restore", async () => {
		const bytes = await createBackupBytes(await openArchiveWithMissingImage());
		const { preview } = await openBackupBytes(await openTestArchive(), bytes);
		expect(preview.missingImageCount).toBe(1);
	});

	it("does not keep its entry from being restored", async () => {
		const source = await openArchiveWithMissingImage();
		const target = await openTestArchive();
		await restoreBytes(target, await createBackupBytes(source));
		expect(await readArchiveContents(target)).toEqual(await readArchiveContents(source));
	});
});

describe("the count of entries without a backup", () => {
	it("keeps only the entries that were added after the shared backup was made", async () => {
		const { services, addEntry } = await openArchiveWith("A", "B");
		const file = await services.backup.createBackup();
		await addEntry();
		await services.backup.shareBackup(file);
		expect(await services.backup.countEntriesWithoutBackup()).toBe(1);
	});

	it("is 0 once the user confirms that the backup was saved", async () => {
		const { services } = await openArchiveWith("A", "B");
		await services.backup.markBackedUp(await services.backup.createBackup());
		expect(await services.backup.countEntriesWithoutBackup()).toBe(0);
	});

	it.each(["cancelled", "unknown"])("is unchanged after the share outcome %s", async (outcome) => {
		const { services, adapters } = await openArchiveWith("A", "B");
		adapters.shareSheet.shareFiles = async () => outcome;
		await services.backup.shareBackup(await services.backup.createBackup());
		expect(await services.backup.countEntriesWithoutBackup()).toBe(2);
	});

	it("leaves out the entries that a merge added", async () => {
		const archive = await openArchiveWith("A");
		await restoreBytes(archive, await createBackupBytes(await openSourceArchive()), "merge");
		expect(await archive.services.backup.countEntriesWithoutBackup()).toBe(1);
	});
});
