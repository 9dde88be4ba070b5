import { format } from "date-fns/format";
import {
	countEntriesWithoutBackup,
	getDatabaseBytes,
	markEntriesBackedUp,
} from "@/database/backupRepository";
import { countEntriesWithMissingImages } from "@/domain/backup/manifest";
import { IMAGE_DIRECTORY } from "../files/imageStore";
import type { ServiceContext } from "../serviceContext";
import { createTask, type Task, type TaskOptions } from "../task";
import { readSnapshot } from "./readSnapshot";
import { writeBackupFile } from "./writeBackupFile";

const BACKUP_DIRECTORY = "backups";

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
	/** Opens the share sheet. Unless the user cancels it, the entries then count as backed up. */
	shareBackup(file: BackupFile): Promise<"shared" | "cancelled">;
	/** Not called after sharing: on Android the target may still be reading the file. */
	deleteBackupFiles(): Promise<void>;
	countEntriesWithoutBackup(): Promise<number>;
	/** The images and the database together. */
	getArchiveBytes(): Promise<number>;
}

export function createBackupService(context: ServiceContext): BackupService {
	const { adapters, database, imageStore } = context;
	const { cacheFiles, documentFiles, shareSheet } = adapters;
	const deleteBackupFiles = (): Promise<void> => cacheFiles.deletePath(BACKUP_DIRECTORY);

	async function writeBackup(task: Task): Promise<BackupFile> {
		const snapshot = await readSnapshot(context, task);
		const fileName = `Wipeproof backup ${format(snapshot.createdAt, "yyyy-MM-dd HHmm")}.zip`;
		const path = `${BACKUP_DIRECTORY}/${fileName}`;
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
		async shareBackup({ fileName, entryIds }) {
			const uri = cacheFiles.getUri(`${BACKUP_DIRECTORY}/${fileName}`);
			const outcome = await shareSheet.shareFiles([{ uri, fileName, mimeType: "application/zip" }]);
			if (outcome === "shared") {
				await database.runTransaction((transaction) => markEntriesBackedUp(transaction, entryIds));
			}
			return outcome;
		},
		deleteBackupFiles,
		countEntriesWithoutBackup: () => countEntriesWithoutBackup(database),
		getArchiveBytes: async () =>
			(await documentFiles.getDirectorySize(IMAGE_DIRECTORY)) + (await getDatabaseBytes(database)),
	};
}
