import { v4 as createUuid } from "uuid";
import { listIds } from "@/database/backupRepository";
import { countEntriesWithMissingImages } from "@/domain/backup/manifest";
import type { FileReader } from "@/platform/fileStorage";
import { CACHE_DIRECTORIES } from "../files/cacheDirectories";
import { writeWithinFreeSpace } from "../files/safeWrites";
import type { RecognitionService } from "../recognition/recognitionService";
import type { ServiceContext } from "../serviceContext";
import { createTask, type TaskOptions } from "../task";
import { type BackupContents, readBackupFile } from "./readBackupFile";
import { type RestoreMode, type RestoreResult, restoreContents } from "./restoreContents";

export interface BackupPreview {
	createdAt: number;
	entryCount: number;
	missingImageCount: number;
	/** The backup's entries that the archive lacks, which Merge adds. */
	newEntryCount: number;
	/** The archive's entries, which Replace removes. */
	currentEntryCount: number;
}

export interface OpenBackup {
	preview: BackupPreview;
	/** Whatever the failure, the archive is then unchanged. */
	restore(mode: RestoreMode, options?: TaskOptions): Promise<RestoreResult>;
	/** Deletes the app's copy of the file. Never rejects. */
	close(): Promise<void>;
}

export interface RestoreService {
	/** Copies and validates a picked file. Rejects with a `BackupError` if it cannot be restored. */
	openBackup(uri: string, options?: TaskOptions): Promise<OpenBackup>;
}

export function createRestoreService(
	context: ServiceContext,
	recognition: RecognitionService,
): RestoreService {
	const { cacheFiles, temporaryFiles } = context.adapters;

	async function createPreview({ manifest }: BackupContents): Promise<BackupPreview> {
		const currentIds = await listIds(context.database, "entries");
		return {
			createdAt: manifest.createdAt,
			entryCount: manifest.entryCount,
			missingImageCount: countEntriesWithMissingImages(manifest),
			newEntryCount: manifest.entries.filter(({ id }) => !currentIds.has(id)).length,
			currentEntryCount: currentIds.size,
		};
	}

	/** A picker's URI may be a stream from another app, which cannot be read at random offsets. */
	async function importBackup(uri: string, path: string): Promise<FileReader> {
		try {
			await writeWithinFreeSpace(cacheFiles, 0, () => cacheFiles.importFile(uri, path));
		} finally {
			await temporaryFiles.deleteFile(uri);
		}
		return cacheFiles.openReader(path);
	}

	return {
		async openBackup(uri, openOptions) {
			const path = `${CACHE_DIRECTORIES.restoreStaging}/${createUuid()}.zip`;
			let reader: FileReader | undefined;

			async function closeBackup(): Promise<void> {
				// The next start-up deletes whatever is left.
				await Promise.allSettled([reader?.close(), cacheFiles.deletePath(path)]);
			}

			try {
				reader = await importBackup(uri, path);
				const contents = await readBackupFile(reader, createTask(openOptions));
				return {
					preview: await createPreview(contents),
					async restore(mode, options) {
						const result = await restoreContents(context, contents, mode, createTask(options));
						recognition.processPendingEntries();
						return result;
					},
					close: closeBackup,
				};
			} catch (error) {
				await closeBackup();
				throw error;
			}
		},
	};
}
