import { deleteAllRecords, listIds } from "@/database/backupRepository";
import {
	countEntriesWithMissingImages,
	listImageNames,
	type Manifest,
	type ManifestEntry,
	type ManifestImage,
} from "@/domain/backup/manifest";
import { createImagePaths } from "../files/imageStore";
import { requireFreeSpace } from "../files/safeWrites";
import { writeStreamedFile } from "../files/writeStreamedFile";
import type { ServiceContext } from "../serviceContext";
import type { Task } from "../task";
import { type AddedLabelCounts, insertRecords } from "./insertRecords";
import type { BackupContents } from "./readBackupFile";

export type RestoreMode = "replace" | "merge";

export interface RestoreResult extends AddedLabelCounts {
	addedEntryCount: number;
	/** Entries that Merge left alone because the archive has their id. */
	skippedEntryCount: number;
	/** Added entries whose image or thumbnail was already missing when the backup was made. */
	missingImageCount: number;
}

interface PlannedEntry {
	/** With new paths, so that no file of the current archive is overwritten. */
	entry: ManifestEntry;
	copies: { image: ManifestImage; targetPath: string }[];
}

function planEntries(entries: readonly ManifestEntry[], manifest: Manifest): PlannedEntry[] {
	const imageByName = new Map(manifest.images.map((image) => [image.name, image]));
	return entries.map((entry) => {
		const paths = createImagePaths();
		const copies = (["imagePath", "thumbPath"] as const).flatMap((field) => {
			const image = imageByName.get(entry[field]);
			return image ? [{ image, targetPath: paths[field] }] : [];
		});
		return { entry: { ...entry, ...paths }, copies };
	});
}

/**
 * Stages and verifies every image, then commits the records in one transaction. The image store
 * deletes the staged files if that commit does not happen, and the replaced files if it does.
 */
export async function restoreContents(
	{ adapters: { documentFiles }, database, imageStore }: ServiceContext,
	{ manifest, readImage }: BackupContents,
	mode: RestoreMode,
	task: Task,
): Promise<RestoreResult> {
	const keptIds = mode === "merge" ? await listIds(database, "entries") : new Set<string>();
	const addedEntries = manifest.entries.filter(({ id }) => !keptIds.has(id));
	const plan = planEntries(addedEntries, manifest);
	const newEntries = plan.map(({ entry }) => entry);
	const imageSizes = plan.flatMap(({ copies }) => copies.map(({ image }) => image.size));
	const imageBytes = imageSizes.reduce((total, size) => total + size, 0);
	await requireFreeSpace(documentFiles, imageBytes);

	const labelCounts = await imageStore.withReservedPaths(
		newEntries.flatMap(listImageNames),
		async () => {
			for (const [index, { copies }] of plan.entries()) {
				for (const { image, targetPath } of copies) {
					await writeStreamedFile(documentFiles, targetPath, image.size, (writeBytes) =>
						readImage(image, task, writeBytes),
					);
				}
				await task.yieldControl({ completedCount: index + 1, totalCount: plan.length });
			}
			return database.runTransaction(async (transaction) => {
				if (mode === "replace") await deleteAllRecords(transaction);
				const counts = await insertRecords(transaction, manifest, newEntries, task);
				await task.yieldControl();
				return counts;
			});
		},
	);
	return {
		...labelCounts,
		addedEntryCount: addedEntries.length,
		skippedEntryCount: manifest.entryCount - addedEntries.length,
		missingImageCount: countEntriesWithMissingImages({ ...manifest, entries: addedEntries }),
	};
}
