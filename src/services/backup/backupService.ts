import { format } from "date-fns/format";
import {
	countEntriesWithoutBackup,
	getDatabaseBytes,
	markEntriesBackedUp,
} from "@/database/backupRepository";
import { countEntriesWithMissingImages } from "@/domain/backup/manifest";
import type { ShareOutcome } from "@/platform/system";
import { CACHE_DIRECTORIES } from "../files/cacheDirectories";
import { IMAGE_DIRECTORY } from "../files/imageStore";
import type { ServiceContext } from "../serviceContext";
import { createTask, type Task, type TaskOptions } from "../task";
import { readSnapshot } from "./readSnapshot";
import { writeBackupFile } from "./writeBackupFile";

export interface BackupFile {
	fileName: string;
	createdAt: number;
	byteCount: number;
	entryIds: string[];
	/** Entries whose image or thumbnail was not on disk. Their records are in the backup. */
	missingImageCount: number;
}

export interface BackupService {
	/** Writes a zip into the cache, in place of the previous one. A failure leaves no file. */
	createBackup(options?: TaskOptions): Promise<BackupFile>;
	/** Opens the share sheet. The file is kept: on Android the target may still be reading it. */
	shareBackup(file: BackupFile): Promise<ShareOutcome>;
	/** `shareBackup` calls this on the outcome "shared". On "unknown", ask the user first. */
	markBackedUp(file: BackupFile): Promise<void>;
	countEntriesWithoutBackup(): Promise<number>;
	/** The images and the database together. */
	getArchiveBytes(): Promise<number>;
}

export function createBackupService(context: ServiceContext): BackupService {
	const { adapters, database, imageStore } = context;
	const { cacheFiles, documentFiles, shareSheet } = adapters;
	const deleteBackupFiles = (): Promise<void> => cacheFiles.deletePath(CACHE_DIRECTORIES.backups);

	function markBackedUp({ entryIds }: BackupFile): Promise<void> {
		return database.runTransaction((transaction) => markEntriesBackedUp(transaction, entryIds));
	}

	async function writeBackup(task: Task): Promise<BackupFile> {
		const snapshot = await readSnapshot(context, task);
		const fileName = `Wipeproof backup ${format(snapshot.createdAt, "yyyy-MM-dd HHmm")}.zip`;
		const path = `${CACHE_DIRECTORIES.backups}/${fileName}`;
		const { manifest, byteCount } = await writeBackupFile(adapters, path, snapshot, task);
		return {
			fileName,
			createdAt: manifest.createdAt,
			byteCount,
			entryIds: manifest.entries.map(({ id }) => id),
			missingImageCount: countEntriesWithMissingImages(manifest),
		};
	}

	return {
		async createBackup(options) {
			await deleteBackupFiles();
			try {
				return await imageStore.withRetainedFiles(() => writeBackup(createTask(options)));
			} catch (error) {
				await deleteBackupFiles();
				throw error;
			}
		},
		async shareBackup(file) {
			const { fileName } = file;
			const uri = cacheFiles.getUri(`${CACHE_DIRECTORIES.backups}/${fileName}`);
			const outcome = await shareSheet.shareFiles([{ uri, fileName, mimeType: "application/zip" }]);
			if (outcome === "shared") await markBackedUp(file);
			return outcome;
		},
		markBackedUp,
		countEntriesWithoutBackup: () => countEntriesWithoutBackup(database),
		getArchiveBytes: async () =>
			(await documentFiles.getDirectorySize(IMAGE_DIRECTORY)) + (await getDatabaseBytes(database)),
	};
}
